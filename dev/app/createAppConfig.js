const { version } = require('../../package.json');

module.exports = function createAppConfig(platforms) {
  return {
    name: 'Sauda',
    slug: 'sauda-dev',
    version,
    platforms,
    userInterfaceStyle: 'automatic',
    extra: { serverPort: process.env.PORT ?? '4000' },
  };
};
