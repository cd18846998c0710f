const { mkdtemp, rm } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const tsx = require('tsx/cjs/api');
const SharedServerEnvironment = require('./environment');

const load = (name) => tsx.require(`../../../scripts/support/${name}.ts`, `${__dirname}/ownServerEnvironment.js`);

/** Gives a test file a server of its own as the `market`, which `market.crashAndRestart` kills and starts again. */
module.exports = class extends SharedServerEnvironment {
  async setup() {
    await super.setup();
    this.folder = await mkdtemp(join(tmpdir(), 'horse-own-server-'));
    const start = async (PORT) => {
      this.server = await load('serverProcess').launchServer({ DATA_DIR: this.folder, PORT });
    };
    await start('0');
    const { url } = this.server;
    const crashAndRestart = () => this.server.stop('SIGKILL').then(() => start(new URL(url).port));
    this.global.outside.market = { url, ...load('apiClient').apiClient(url), crashAndRestart };
  }

  async teardown() {
    await this.server?.stop('SIGKILL');
    await rm(this.folder, { recursive: true, force: true });
    await super.teardown();
  }
};
