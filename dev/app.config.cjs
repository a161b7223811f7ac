const path = require('node:path');

const { getConfig } = require('expo/config');

// The development build comes from mobile/. This project only serves it another JavaScript entry.
const { name, slug, scheme, version, experiments, extra, userInterfaceStyle } = getConfig(
  path.join(__dirname, '../mobile'),
).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  experiments,
  extra,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
