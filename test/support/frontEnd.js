import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { addressOf, LOOPBACK } from '../../dev/addresses.js';

const PUBLIC_ADDRESS = '203.0.113.7';

/**
 * Stands before the emulators as Google's front end does before a live project, at `/{service}/…`. It adds what they
 * lack, in the form that Google documents: the caller's address, expiry policies, and the error for a missing index.
 * `faults` are `{ sees, lacksExpiry, lacksIndex, rewrite }`.
 */
export async function startFrontEnd({
  sees = PUBLIC_ADDRESS,
  lacksExpiry,
  lacksIndex,
  rewrite = (reply) => reply,
}) {
  async function answer({ url, method, headers }, body) {
    const [, service, path] = /^\/(auth|firestore|functions)(.*)/.exec(url);
    const [, group] = /collectionGroups\/(\w+)\/fields/.exec(path) ?? [];
    if (group) return [200, JSON.stringify(group === lacksExpiry ? {} : { ttlConfig: { state: 'ACTIVE' } })];
    if (path.endsWith(':runQuery') && lacksIndex?.(JSON.parse(body).structuredQuery)) {
      const error = { code: 400, status: 'FAILED_PRECONDITION', message: 'The query requires an index.' };
      return [400, JSON.stringify([{ error }])];
    }
    const onward = {
      'content-type': 'application/json',
      'x-forwarded-for': [headers['x-forwarded-for'], sees].filter(Boolean).join(', '),
      ...(headers.authorization && { authorization: headers.authorization }),
    };
    const reply = await fetch(addressOf(service) + path, {
      method,
      headers: onward,
      body: body || undefined,
    });
    return [reply.status, rewrite(await reply.text())];
  }

  const server = createServer(async (request, response) => {
    const [status, body] = await answer(request, await text(request));
    response.writeHead(status, { connection: 'close' }).end(body);
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  return { address: `http://${LOOPBACK}:${server.address().port}`, stop: () => server.close() };
}
