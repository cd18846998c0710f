import { afterAll, beforeAll, expect, test } from 'vitest';
import { suspendAccount } from '../moderation/review';
import { MINUTE } from '../platform/clock';
import { connect, signInAgain } from '../testing/chat';
import { startMailServer } from '../testing/mailServer';
import { dumpTables } from '../testing/scene';
import { startTestServer } from '../testing/testServer';
import { issueResetLink } from './resetLinks';
import { createResetMailer } from './resetMail';

const newPassword = 'a brand new password';

let server;
let mail;
beforeAll(async () => {
  mail = await startMailServer();
  server = await startTestServer({ env: { ...mail.env, LOG_LEVEL: 'debug', RATE_LIMIT_FACTOR: '1' } });
});
afterAll(async () => {
  await server.close();
  await mail.close();
});

const statusOfMe = async (as) => (await server.request('GET', '/me', { as })).statusCode;
const change = (as, currentPassword) =>
  server.request('PUT', '/me/password', { as, body: { currentPassword, newPassword } });
const forgot = (email, options) =>
  server.app.inject({ method: 'POST', url: '/auth/forgot-password', body: { email }, ...options });
const tokenFor = async ({ email }) => new URL(await issueResetLink(server.context, email)).searchParams.get('token');
const reset = async (token, password = newPassword) =>
  (await server.request('POST', '/auth/reset-password', { body: { token, newPassword: password } })).statusCode;

test('changing the password needs the old one, and ends other sign-ins and reset links', async () => {
  const member = await server.signUp();
  const otherPhone = await signInAgain(server, member);
  const socket = await connect(server, otherPhone);
  const token = await tokenFor(member);

  expect((await change(member, 'a wrong guess')).json().fields).toEqual({
    currentPassword: 'That is not your current password',
  });
  expect(await statusOfMe(otherPhone)).toBe(200);

  expect((await change(member, member.password)).statusCode).toBe(204);
  expect(await socket.closed).toBe(4401);
  expect([await statusOfMe(member), await statusOfMe(otherPhone), await reset(token)]).toEqual([200, 401, 400]);
  expect(await signInAgain(server, member)).toMatchObject({ code: 'wrong_credentials' });
  expect(await signInAgain(server, { ...member, password: newPassword })).toMatchObject({ user: { id: member.id } });
});

test('an emailed link sets a new password once and ends every sign-in, and is neither stored nor logged', async () => {
  const member = await server.signUp();
  await forgot(` ${member.email.toUpperCase()} `, { headers: { host: 'elsewhere.example' } });
  const { link, ...envelope } = await mail.next();
  const token = link.searchParams.get('token');
  expect(envelope).toEqual({ from: 'help@horses.example', to: [member.email], subject: 'Reset your password' });
  expect(link.origin + link.pathname).toBe('https://horses.example/reset-password');
  expect((await dumpTables(server)).join()).not.toContain(token);
  await server.request('GET', link.pathname + link.search);

  expect(await reset(token, 'too short')).toBe(400);
  const racing = await Promise.all([reset(token), reset(token), reset(token)]);
  expect([...racing.sort(), await reset(token)]).toEqual([204, 400, 400, 400]);
  expect(await statusOfMe(member)).toBe(401);
  expect(await signInAgain(server, { ...member, password: newPassword })).toMatchObject({ user: { id: member.id } });
  for (const secret of [token, member.email, newPassword]) expect(server.logLines.join()).not.toContain(secret);
});

test('a link lasts 30 minutes, and asking for another does not cancel it', async () => {
  const [early, late] = [await server.signUp(), await server.signUp()];
  const [inTime, tooLate] = [await tokenFor(early), await tokenFor(late)];
  await tokenFor(early);
  server.clock.advance(30 * MINUTE - 1);
  expect(await reset(inTime)).toBe(204);
  server.clock.advance(1);
  expect(await reset(tooLate)).toBe(400);
});

test('every email gets the same answer, and only an account in good standing gets mail', async () => {
  const [member, suspended] = [await server.signUp(), await server.signUp()];
  const earlierToken = await tokenFor(suspended);
  await suspendAccount(server.context, suspended.id);
  for (const email of ['nobody@example.com', suspended.email, member.email]) {
    expect(await forgot(email)).toMatchObject({ statusCode: 202, body: '{"byEmail":true}' });
  }
  expect((await mail.next()).to).toEqual([member.email]);
  expect(await reset(earlierToken)).toBe(400);
});

test('one address can be asked for ten times an hour, from however many networks', async () => {
  const statuses = [];
  for (let host = 1; host <= 11; host++) {
    statuses.push((await forgot('flooded@example.com', { remoteAddress: `192.0.2.${host}` })).statusCode);
  }
  expect(statuses).toEqual([...Array(10).fill(202), 429]);
});

test("a mail server's refusal is logged without the address or the mail password", async () => {
  const member = await server.signUp({ email: 'jo@refused.example' });
  const mailer = createResetMailer(server.context, server.context.settings.smtp);
  mailer.send(member.email);
  await mailer.finish();
  const line = server.logLines.find((logged) => logged.includes('A reset link was not sent'));
  expect(line).toContain('No mailbox for <[email]>');
  expect(line).not.toMatch(/jo@|secret/);
});
