const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

// Skia's mock draws with CanvasKit. One instance serves every test file of a worker.
const canvasKit = loadCanvasKit({});

module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKit;
  }
};
