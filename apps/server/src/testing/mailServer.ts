import { EventEmitter, on, once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, which asks for a password and turns away any address at `refused.example`. */
export async function startMailServer() {
  const arrivals = new EventEmitter();
  const unread = on(arrivals, 'mail');
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'mail secret' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('@refused.example') ? new Error(`No mailbox for <${address}>`) : null),
    async onData(stream, { envelope }, done) {
      const { from, subject, text } = await PostalMime.parse(await buffer(stream));
      const to = envelope.rcptTo.map(({ address }) => address);
      arrivals.emit('mail', { from: from.address, to, subject, link: new URL(/http\S+/.exec(text)[0]) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    env: {
      SMTP_URL: `smtp://market:mail%20secret@127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'Horses <help@horses.example>',
      PUBLIC_URL: 'https://horses.example',
    },
    next: async () => (await unread.next()).value[0],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
