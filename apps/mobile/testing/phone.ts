import { createServices } from '@/services/createServices';
import { market } from './market';
import { memoryStorage } from './memoryStorage';
import { createTestClock } from './testClock';

const running = new Set();
const never = () => new Promise(() => {});

export const closeApps = () => running.forEach((phone) => phone.close());

/** A phone whose disk and keychain outlast each run of the app, talking to the real server. */
export function createPhone({ frozenClock = false } = {}) {
  const interceptors = new Set();
  const sockets = new Set();
  let connected = true;
  let run = null;

  const phone = {
    disk: new Map(),
    keychain: { tokens: null },
    clock: createTestClock({ frozen: frozenClock }),
    /** Each request made while connected, as "GET /me". */
    requests: [],

    /** Starts the app and returns its services. Any run before it ends as if killed. */
    launch() {
      phone.close();
      const thisRun = { services: null, onConnection: () => {}, onForeground: (_inForeground) => {} };
      run = thisRun;
      // A killed app neither reaches the world nor hears back from it.
      const whileAlive =
        (call) =>
        (...given) =>
          run === thisRun ? call(...given).finally(() => run === thisRun || never()) : never();
      const storage = Object.entries(memoryStorage(phone.disk)).map(([name, call]) => [name, whileAlive(call)]);
      const watch = (name, listener) => {
        thisRun[name] = listener;
        return () => {};
      };

      const services = createServices({
        baseUrl: market.url,
        fetch: whileAlive(request),
        openSocket,
        storage: Object.fromEntries(storage),
        vault: {
          read: whileAlive(async () => phone.keychain.tokens),
          write: whileAlive(async (tokens) => void (phone.keychain.tokens = tokens)),
          exclusively: (task) => task(),
          watch: () => () => {},
        },
        clock: {
          now: phone.clock.now,
          after: (ms, task) => (run === thisRun ? phone.clock.after(ms, task) : () => {}),
        },
        watchConnection: (_url, listener) => watch('onConnection', listener),
        watchForeground: (listener) => watch('onForeground', listener),
      });
      // A finite time would leave timers that keep Jest from exiting.
      const { queries, mutations } = services.queryClient.getDefaultOptions();
      services.queryClient.setDefaultOptions({
        queries: { ...queries, gcTime: Infinity },
        mutations: { ...mutations, gcTime: Infinity },
      });
      thisRun.services = services;
      running.add(phone);
      return services;
    },

    /** Starts the app and signs a member in through it. */
    async launchAs({ email, password }) {
      const services = phone.launch();
      await services.session.restored;
      await services.session.signIn({ email, password });
      return services;
    },

    close() {
      const services = run?.services;
      run = null;
      services?.stop();
      services?.queryClient.clear();
      phone.clock.cancelAll();
      phone.dropSockets();
      running.delete(phone);
    },

    /** Resolves once the app has noticed, unless `quietly` keeps the change from it. */
    async setConnected(value, { quietly = false } = {}) {
      connected = value;
      if (!connected) phone.dropSockets();
      if (!quietly) await run?.onConnection();
    },
    setForeground: (inForeground) => run?.onForeground(inForeground),
    dropSockets: () => sockets.forEach((socket) => socket.terminate()),

    /** Answers a route ("POST /auth/refresh") with `answer(passOn)` until the function that it returns is called. */
    intercept(route, answer) {
      const interceptor = { route, answer };
      interceptors.add(interceptor);
      return () => interceptors.delete(interceptor);
    },
  };

  async function request(url, init) {
    if (!connected) throw new TypeError('Network request failed');
    const route = `${init.method} ${new URL(url).pathname}`;
    phone.requests.push(route);
    const passOn = () => globalThis.outside.fetch(url, init);
    const interceptor = [...interceptors].find((candidate) => candidate.route === route);
    if (!interceptor) return passOn();
    const aborted = new Promise((_, reject) => init.signal.addEventListener('abort', reject));
    return Promise.race([interceptor.answer(passOn), aborted]);
  }

  function openSocket(url) {
    const socket = new globalThis.outside.WebSocket(url);
    sockets.add(socket);
    socket.on('error', () => {}).on('close', () => sockets.delete(socket));
    if (!connected) socket.terminate();
    return socket;
  }

  return phone;
}

/** For `intercept`: a reply that the server would not give on demand. */
export const replyWith = (status, body) => async () => ({ status, text: async () => JSON.stringify(body) ?? '' });
export const noReply = never;
