import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import { testPhoto } from '../../testing/horses';

export const ROLES = ['guest', 'stranger', 'party', 'owner'];

const everyone = (status) => [status, status, status, status];
const members = (status) => [401, status, status, status];
const parties = (status) => [401, 404, status, status];
const ownerOnly = (status) => [401, 404, 404, status];

const photo = await testPhoto();
const newPassword = 'another long password';
const byId = (thing) => (scene) => ({ params: { id: scene[thing].id } });
const bySlug = ({ horse }) => ({ params: { slug: horse.publicSlug } });
const byHorse = ({ horse }) => ({ params: { listingId: horse.id } });
const byOwner = ({ owner }) => ({ params: { userId: owner.id } });
const withBody = (body, rest) => (scene) => ({ body, ...rest?.(scene) });

/** Names the owner's sign-in, but without its secret. */
const guessedToken = ({ owner }) => ({
  body: { refreshToken: owner.refreshToken.replace(/\..*/, `.${'a'.repeat(43)}`) },
});

/**
 * Each route, the status that it gives each of `ROLES`, and a well-formed request to it.
 * Whatever a request names belongs to the owner of `setScene`. The rows run in order, so those that delete come late.
 */
// prettier-ignore
export const ACCESS_TABLE = [
  ['GET /health', everyone(200)],
  ['GET /.well-known/apple-app-site-association', everyone(200)],
  ['GET /.well-known/assetlinks.json', everyone(200)],
  ['GET /files/:key', everyone(200), ({ horse }) => ({ params: { key: basename(horse.cover.cardUrl) } })],
  ['GET /public/horses/:slug', everyone(200), bySlug],
  ['GET /public/horses/:slug/preview.jpg', everyone(200), bySlug],
  ['GET /public/horses/:slug/id', everyone(200), bySlug],

  ['POST /auth/register', everyone(201), () => ({ body: { email: `${randomUUID()}@example.com`, password: newPassword, displayName: 'Jo' } })],
  ['POST /auth/login', everyone(401), ({ owner }) => ({ body: { email: owner.email, password: 'a wrong guess' } })],
  ['POST /auth/refresh', everyone(401), guessedToken],
  ['POST /auth/logout', everyone(204), guessedToken],
  ['GET /auth/recovery', everyone(200)],
  ['POST /auth/forgot-password', everyone(202), ({ owner }) => ({ body: { email: owner.email } })],
  ['POST /auth/reset-password', everyone(400), withBody({ token: 'a guess', newPassword })],
  ['GET /me', members(200)],
  ['PATCH /me', members(200), withBody({ about: 'Rides at weekends' })],
  ['PUT /me/avatar', members(200), () => ({ form: { file: photo } })],
  ['DELETE /me/avatar', members(200)],
  ['GET /me/export', members(200)],
  ['GET /me/pushes', members(200)],
  ['GET /sellers/:id', everyone(200), byId('owner')],
  ['GET /sellers/:id', [404, 404, 200, 404], byId('party')],

  ['GET /listings', everyone(200)],
  ['GET /listings/:id', everyone(200), byId('horse')],
  ['GET /listings/:id', [404, 404, 404, 200], byId('draft')],
  ['GET /me/listings', members(200)],
  ['POST /listings', members(201), withBody({ name: 'Bramble' })],
  ['POST /listings', [401, 409, 409, 201], ({ draft }) => ({ body: { id: draft.id } })],
  ['PATCH /listings/:id', ownerOnly(200), withBody({ colour: 'Bay' }, byId('horse'))],
  ['PATCH /listings/:id', ownerOnly(200), withBody({ colour: 'Bay' }, byId('draft'))],
  ['POST /media', ownerOnly(201), ({ draft }) => ({ form: { listingId: draft.id, file: photo } })],
  ['DELETE /media/:id', ownerOnly(204), ({ horse }) => ({ params: { id: horse.media[1].id } })],

  ['GET /me/searches', members(200)],
  ['POST /me/searches', members(201), withBody({ search: { q: 'cob' } })],
  ['POST /me/searches/:id/opened', ownerOnly(204), byId('savedSearch')],
  ['DELETE /me/searches/:id', members(204), byId('savedSearch')],
  ['GET /favourites', members(200)],
  ['PUT /favourites/:listingId', members(200), withBody({}, byHorse)],
  ['PUT /favourites/:listingId', members(404), ({ draft }) => ({ params: { listingId: draft.id } })],
  ['DELETE /favourites/:listingId', members(204), byHorse],

  ['GET /conversations', members(200)],
  ['POST /conversations', [401, 200, 200, 409], ({ horse }) => ({ body: { listingId: horse.id } })],
  ['POST /conversations', members(404), ({ draft }) => ({ body: { listingId: draft.id } })],
  ['GET /conversations/:id', parties(200), byId('conversation')],
  ['GET /conversations/:id/messages', parties(200), byId('conversation')],
  ['POST /conversations/:id/read', parties(200), withBody({ seq: 1 }, byId('conversation'))],
  ['POST /reports', [401, 201, 201, 409], ({ horse }) => ({ body: { listingId: horse.id, reason: 'Stolen' } })],
  ['POST /reports', members(404), ({ draft }) => ({ body: { listingId: draft.id, reason: 'Stolen' } })],
  ['POST /reports', [401, 404, 201, 409], ({ answer }) => ({ body: { messageId: answer.id, reason: 'Rude' } })],
  ['PUT /blocks/:userId', [401, 204, 204, 400], byOwner],
  ['GET /blocks', members(200)],
  ['DELETE /blocks/:userId', members(204), byOwner],

  ['DELETE /listings/:id', ownerOnly(204), byId('draft')],
  ['POST /conversations', members(404), ({ draft }) => ({ body: { listingId: draft.id } })],
  ['PATCH /listings/:id', ownerOnly(200), withBody({ status: 'removed' }, byId('horse'))],
  ['PUT /me/password', [401, 400, 400, 204], ({ owner }) => ({ body: { currentPassword: owner.password, newPassword } })],
  ['DELETE /me', members(204)],
];

/** Each frame that a client may send, what each of `ROLES` gets back, and a well-formed one. */
// prettier-ignore
export const FRAME_TABLE = [
  ['auth', ['closed 4401', 'ready', 'ready', 'ready'], (_scene, caller) => ({ token: caller?.accessToken ?? 'a guess' })],
  ['auth', ['ready', 'closed 4401', 'closed 4401', 'ready'], ({ owner }) => ({ token: owner.accessToken })],
  ['ping', ['closed 4401', 'pong', 'pong', 'pong'], () => ({})],
  ['send', ['closed 4401', 'error 404', 'ack', 'ack'], ({ conversation }) => ({ conversationId: conversation.id, clientId: randomUUID(), body: 'Hello' })],
];
