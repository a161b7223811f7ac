import app from './app.json';
import auth from './auth.json';
import chat from './chat.json';
import common from './common.json';
import format from './format.json';
import home from './home.json';
import map from './map.json';
import media from './media.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import recording from './recording.json';
import rides from './rides.json';
import sensors from './sensors.json';
import settings from './settings.json';
import team from './team.json';

/** One namespace per area of the app. */
export const en = {
  app,
  auth,
  chat,
  common,
  format,
  home,
  map,
  media,
  notifications,
  onboarding,
  recording,
  rides,
  sensors,
  settings,
  team,
};
