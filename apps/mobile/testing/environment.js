const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const tsx = require('tsx/cjs/api');
const { WebSocket } = require('ws');

const { apiClient, plainPhoto } = tsx.require('../../../scripts/support/apiClient.ts', `${__dirname}/environment.js`);

/** The presets replace the network with stubs, so Node's own is handed in from outside Jest's sandbox. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    const url = process.env.TEST_SERVER_URL;
    this.global.outside = { fetch, FormData, Blob, WebSocket, plainPhoto, market: { url, ...apiClient(url) } };
  }
};
