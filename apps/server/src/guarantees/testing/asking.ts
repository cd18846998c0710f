import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { formOf } from '../../testing/horses';
import { startTestServer } from '../../testing/testServer';

const EVERY_OPTIONAL_ROUTE = {
  IOS_APP_ID: 'ABCDE12345.com.example.horses',
  ANDROID_PACKAGE: 'com.example.horses',
  ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':'),
};

/** A test server, with the schemas of each of its routes by method and pattern. */
export async function startWithRoutes() {
  const schemas = new Map();
  function collect({ method, url, schema = {} }) {
    // The API page's routes are a library's, and serve the same public files to everyone.
    if (url.startsWith('/docs')) return;
    // A HEAD shares the guards and the handler of its GET.
    for (const name of [method].flat()) if (name !== 'HEAD') schemas.set(`${name} ${url}`, schema);
  }
  // A hook sees only the routes added after it, so this one is added as Fastify is created.
  const watch = ({ fastify }) => fastify.addHook('onRoute', collect);
  subscribe('fastify.initialization', watch);
  const server = await startTestServer({ env: { ...EVERY_OPTIONAL_ROUTE, LOG_LEVEL: 'debug' } });
  unsubscribe('fastify.initialization', watch);
  return { ...server, schemas };
}

const escape = (value) => encodeURIComponent(String(value).toWellFormed());

export function ask(server, route, as, { params, query = {}, body, form, raw } = {}) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => escape(params[name]));
  const pairs = Object.entries(query).flatMap(([name, values]) => [values].flat().map((v) => `${name}=${escape(v)}`));
  const json =
    body === undefined ? {} : { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
  return server.request(method, `${path}?${pairs.join('&')}`, {
    as,
    ...(raw ?? (form ? { body: formOf(form) } : json)),
  });
}

/** Sends a frame, and names what came of it. */
export function outcomeOf(client, frame) {
  client.write(frame);
  return Promise.race([
    client.next('ready', 'pong', 'ack', 'error').then(({ type, status }) => (status ? `${type} ${status}` : type)),
    client.closed.then((code) => `closed ${code}`),
  ]);
}
