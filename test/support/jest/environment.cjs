const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let canvasKitPromise;

/** React Native's environment, plus the CanvasKit that Skia's Jest setup draws with. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;

    for (const functionName of ['setTimeout', 'setInterval']) {
      const startTimer = this.global[functionName];
      this.global[functionName] = (...parameters) => {
        const timer = startTimer(...parameters);
        this.timers.push(timer);
        return timer;
      };
    }
  }

  /** An app that a test has killed cannot clear its own timers. */
  async teardown() {
    this.timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
