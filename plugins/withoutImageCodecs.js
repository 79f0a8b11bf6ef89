const { withGradleProperties } = require('expo/config-plugins');

const CODEC_PROPERTIES = ['expo.gif.enabled', 'expo.webp.enabled'];

/** Leaves Android's GIF and WebP decoders out. The app shows no image in either format. */
module.exports = function withoutImageCodecs(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = modConfig.modResults.map((item) =>
      CODEC_PROPERTIES.includes(item.key) ? { ...item, value: 'false' } : item,
    );
    return modConfig;
  });
};
