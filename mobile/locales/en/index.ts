import account from './account.json';
import app from './app.json';
import auth from './auth.json';
import calendar from './calendar.json';
import chat from './chat.json';
import common from './common.json';
import format from './format.json';
import groupRide from './groupRide.json';
import guide from './guide.json';
import home from './home.json';
import map from './map.json';
import media from './media.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import performance from './performance.json';
import plans from './plans.json';
import recording from './recording.json';
import rideImport from './rideImport.json';
import rides from './rides.json';
import routes from './routes.json';
import scoring from './scoring.json';
import sensors from './sensors.json';
import settings from './settings.json';
import strava from './strava.json';
import suggestions from './suggestions.json';
import team from './team.json';
import workoutExport from './workoutExport.json';

/** One namespace per area of the app. */
export const en = {
  account,
  app,
  auth,
  calendar,
  chat,
  common,
  format,
  groupRide,
  guide,
  home,
  map,
  media,
  notifications,
  onboarding,
  performance,
  plans,
  recording,
  rideImport,
  rides,
  routes,
  scoring,
  sensors,
  settings,
  strava,
  suggestions,
  team,
  workoutExport,
};
