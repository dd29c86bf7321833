import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK, PORTS } from '../addresses.js';
import { json, serve } from './http.js';

const fromBase64 = (encoded) => Buffer.from(encoded, 'base64').toString();

function fromQuotedPrintable(encoded) {
  const bytes = encoded
    .replace(/=\r\n/g, '')
    .replace(/=([0-9A-F]{2})/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(bytes, 'latin1').toString();
}

const decodeWords = (header) =>
  header.replace(/=\?UTF-8\?([QB])\?(.*?)\?=(?: (?==\?))?/gi, (_, encoding, word) =>
    encoding === 'B' ? fromBase64(word) : fromQuotedPrintable(word.replaceAll('_', ' ')),
  );

/** Reads a single-part message, which is all that the server sends. */
function readMessage(raw) {
  const [head, ...rest] = raw.split('\r\n\r\n');
  const unfolded = head.replace(/\r\n\s+/g, ' ');
  const header = (name) => unfolded.match(new RegExp(`^${name}: (.*)$`, 'im'))?.[1] ?? '';
  const decoders = { base64: fromBase64, 'quoted-printable': fromQuotedPrintable };
  const decode = decoders[header('Content-Transfer-Encoding')] ?? String;
  return {
    subject: decodeWords(header('Subject')),
    contentType: header('Content-Type'),
    text: decode(rest.join('\r\n\r\n')).replaceAll('\r\n', '\n').trim(),
  };
}

/** An SMTP server that prints each message. Tests ask its log for one address's mail with `GET /?to=`. */
export async function startMail({ log }) {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      text(stream).then((raw) => {
        const mail = { to: session.envelope.rcptTo.map(({ address }) => address), ...readMessage(raw) };
        received.push(mail);
        log(`\nMail to ${mail.to.join(', ')}: ${mail.subject}\n${mail.text.replace(/^/gm, '  | ')}\n`);
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => log(`Mail server: ${error.message}`));
  await once(smtp.listen(PORTS.smtp, LOOPBACK), 'listening');

  const stopLog = await serve({ bind: LOOPBACK, port: PORTS.mailLog }, (request, url) =>
    json(received.filter((mail) => mail.to.includes(url.searchParams.get('to')))),
  );
  return () => Promise.all([stopLog(), new Promise((resolve) => smtp.close(resolve))]);
}
