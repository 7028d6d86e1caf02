const PresetEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** jest-expo replaces the global `fetch` with a stub, so Node's own is exposed under another name. */
module.exports = class Environment extends PresetEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = (url, { signal, ...options }) => {
      // Node's fetch accepts only its own AbortSignal.
      const controller = new AbortController();
      signal?.addEventListener('abort', () => controller.abort());
      if (signal?.aborted) controller.abort();
      return fetch(url, { ...options, signal: controller.signal });
    };
  }
};
