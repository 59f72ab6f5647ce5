// Jest gives each test file new modules, but loads this one once for each worker. So it is here
// that a worker keeps its server, which starts when a test first asks for it.
const { fork } = require('node:child_process');
const http = require('node:http');
const path = require('node:path');

const ReactNativeEnvironment = require(require('@react-native/jest-preset').testEnvironment);

// The server closes an idle connection while a test file loads, and reusing it would fail.
http.globalAgent = new http.Agent({ keepAlive: false });

let serverUrl;

function startServer() {
  const server = fork(path.join(__dirname, 'harness/server-process.ts'), {
    cwd: path.resolve(__dirname, '../..'),
    // The database is thrown away, so a commit need not wait for the disk.
    env: { ...process.env, PGOPTIONS: '-c synchronous_commit=off' },
    execArgv: ['--import', 'tsx'],
    silent: true,
  });
  server.stdout.pipe(process.stderr);
  server.stderr.pipe(process.stderr);
  return new Promise((resolve, reject) => {
    server.once('exit', () => reject(new Error('The server stopped, for the reason above.')));
    server.once('message', (url) => {
      // The server stops by itself when the worker does, so it must not keep the worker alive.
      [server, server.channel, server.stdout, server.stderr].forEach((handle) => handle.unref());
      resolve(url);
    });
  });
}

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  timers = [];
  isTornDown = false;

  async setup() {
    await super.setup();
    // React records a stack for every element, which at Jest's 100 frames takes a tenth of the time.
    this.global.Error.stackTraceLimit = 10;
    this.global.ensureServer = () => (serverUrl ??= startServer());
    this.global.setTimeout = this.tracked(setTimeout);
    this.global.setInterval = this.tracked(setInterval);
  }

  tracked(startTimer) {
    return (...details) => {
      const timer = startTimer(...details);
      // A socket that closes late would otherwise keep reconnecting, and Jest would never exit.
      if (this.isTornDown) clearTimeout(timer);
      this.timers.push(new WeakRef(timer));
      return timer;
    };
  }

  /** A killed app's timers die with it, such as the one for its cache's next write. */
  async teardown() {
    this.isTornDown = true;
    this.timers.forEach((timer) => clearTimeout(timer.deref()));
    await super.teardown();
  }
};
