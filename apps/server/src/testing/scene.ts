import { randomUUID } from 'node:crypto';
import { enquire, givePushToken, say } from './chat';
import { draftHorse, publishHorse } from './horses';

/**
 * An owner with a horse, a draft and a saved search; a party, who has saved that horse and is talking to its owner;
 * and a stranger. Each private value is unique, so that a search for one finds only its own traces.
 */
export async function setScene(server) {
  const unique = (kind) => `${kind} ${randomUUID().slice(0, 8)}`;
  async function call(as, method, url, body) {
    const response = await server.request(method, url, { as, body });
    if (response.statusCode >= 300) throw new Error(`${method} ${url}: ${response.body}`);
    return response.body && response.json();
  }
  async function join() {
    const member = await server.signUp({ displayName: unique('Name'), password: unique('password') });
    const pushToken = unique('phone');
    await givePushToken(server, member, pushToken);
    return { ...member, pushToken };
  }

  const [owner, party, stranger] = await Promise.all([join(), join(), join()]);
  const horse = await publishHorse(server, owner, { photos: 2, name: unique('Horse'), description: unique('About') });
  const draft = await draftHorse(server, owner, { name: unique('Draft') });
  const savedSearch = await call(owner, 'POST', '/me/searches', { search: { q: unique('words') } });
  const { note } = await call(party, 'PUT', `/favourites/${horse.id}`, { note: unique('note') });
  const conversation = (await enquire(server, party, horse)).json();
  const question = await say(server, party, conversation.id, unique('question'));
  const answer = await say(server, owner, conversation.id, unique('answer'));
  return { owner, party, stranger, horse, draft, savedSearch, note, conversation, question, answer, call };
}

/** Every row of every table, whatever tables there are, as JSON. */
export async function dumpTables({ context: { db } }) {
  const { rows } = await db.execute(`select tablename from pg_tables where schemaname = 'public'`);
  const each = rows.map(({ tablename }) => `select '${tablename} ' || to_json(t) as line from "${tablename}" t`);
  return (await db.execute(`${each.join(' union all ')} order by line`)).rows.map(({ line }) => line);
}
