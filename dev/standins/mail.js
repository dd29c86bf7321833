import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK, PORTS } from '../addresses.js';
import { json, serve } from './http.js';

async function readMessage(stream) {
  const { subject, headers, text } = await PostalMime.parse(await buffer(stream));
  return { subject, contentType: headers.find(({ key }) => key === 'content-type').value, text: text.trim() };
}

/**
 * An SMTP server that prints each message. Tests ask its log for one address's mail with `GET /?to=`, and have it
 * refuse that address from a POST until a DELETE.
 */
export async function startMail({ log }) {
  const received = [];
  const refused = new Set();
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _, done) => done(refused.has(address) ? new Error('Mailbox full') : undefined),
    onData(stream, session, done) {
      readMessage(stream).then((message) => {
        const mail = { to: session.envelope.rcptTo.map(({ address }) => address), ...message };
        received.push(mail);
        log(`\nMail to ${mail.to.join(', ')}: ${mail.subject}\n${mail.text.replace(/^/gm, '  | ')}\n`);
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => log(`Mail server: ${error.message}`));
  await once(smtp.listen(PORTS.smtp, LOOPBACK), 'listening');

  const stopLog = await serve({ bind: LOOPBACK, port: PORTS.mailLog }, (request, url) => {
    const to = url.searchParams.get('to');
    if (request.method === 'POST') refused.add(to);
    if (request.method === 'DELETE') refused.delete(to);
    return json(received.filter((mail) => mail.to.includes(to)));
  });
  return () => Promise.all([stopLog(), new Promise((resolve) => smtp.close(resolve))]);
}
