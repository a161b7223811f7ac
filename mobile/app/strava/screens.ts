import { STRAVA_SCREEN_PATH } from '@bunchline/core/contract/strava.ts';

import { StravaScreen } from './StravaScreen.tsx';

export const stravaScreens = {
  Strava: { screen: StravaScreen, linking: STRAVA_SCREEN_PATH },
};
