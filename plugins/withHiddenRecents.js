const { withMainActivity } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate(null)';
const HIDE_RECENTS = `
    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

/**
 * Keeps the app's content out of Android's list of recent apps. expo-screen-capture would do it
 * too, but it needs the DETECT_SCREEN_CAPTURE permission and blocks screenshots on every version.
 */
module.exports = function withHiddenRecents(config) {
  return withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`MainActivity has no "${ANCHOR}" to extend`);
    if (!contents.includes(HIDE_RECENTS)) {
      modConfig.modResults.contents = contents.replace(ANCHOR, ANCHOR + HIDE_RECENTS);
    }
    return modConfig;
  });
};
