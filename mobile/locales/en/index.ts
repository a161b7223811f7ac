import common from './common.json';
import format from './format.json';

/** One namespace per area of the app. */
export const en = {
  common,
  format,
};
