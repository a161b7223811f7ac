import { SensorPairingScreen } from './SensorPairingScreen.tsx';

export const sensorScreens = {
  SensorPairing: { screen: SensorPairingScreen, linking: 'sensors' },
};
