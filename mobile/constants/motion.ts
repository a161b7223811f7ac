import { IS_ANDROID } from './tokens.ts';

// Every spring sets its mass, because Reanimated 4 defaults to 4.
export const SPRINGS = {
  press: IS_ANDROID
    ? { stiffness: 800, damping: 34, mass: 1 }
    : { stiffness: 400, damping: 22, mass: 0.9 },
  movement: IS_ANDROID
    ? { stiffness: 380, damping: 31, mass: 1 }
    : { stiffness: 240, damping: 24, mass: 0.9 },
};

export const DURATIONS_MS = { enter: 300, exit: 220 } as const;

export const PRESSED_SCALE = 0.97;
export const PRESSED_OPACITY = 0.55;
export const DISABLED_OPACITY = 0.4;
