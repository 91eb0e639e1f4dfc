const { expo: appConfig } = require('@spinetick/mobile/app.json');

// The dev project has no routes, so it takes the app's config without the router's settings.
module.exports = {
  name: 'Spinetick (dev)',
  slug: 'spinetick-dev',
  scheme: 'spinetick-dev',
  version: appConfig.version,
  orientation: appConfig.orientation,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  ios: { supportsTablet: appConfig.ios.supportsTablet },
  web: { ...appConfig.web, favicon: `../../apps/mobile/${appConfig.web.favicon}` },
  experiments: { reactCompiler: appConfig.experiments.reactCompiler },
};
