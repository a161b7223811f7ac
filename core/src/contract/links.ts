/** A URL with this prefix opens the app at the screen whose linking path follows it. */
export const APP_URL_PREFIX = 'bunchline://';
