const { expo: productionConfig } = require('../app.json');

const { name, scheme, version, orientation, userInterfaceStyle, backgroundColor } =
  productionConfig;

module.exports = {
  name,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  slug: 'kilospot-dev',
  platforms: ['ios', 'android', 'web'],
};
