import { once } from 'node:events';
import { createServer } from 'node:http';
import { LOOPBACK } from '../addresses.js';

const CORS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'GET, PUT, POST',
  'access-control-allow-headers': 'content-type, range',
  'access-control-max-age': '3600',
};

/** Only pages that this machine serves may use a stand-in. */
function corsFor({ headers: { origin, host } }) {
  const ours = [LOOPBACK, 'localhost', host?.split(':')[0]];
  return URL.canParse(origin) && ours.includes(new URL(origin).hostname) && CORS;
}

export const json = (value, status = 200) => ({
  status,
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify(value),
});

/**
 * Serves `answer(request, url)`, which gives `{ status, headers, body }`, or nothing to leave the
 * caller waiting. Resolves to a function that stops the server.
 */
export async function serve({ bind, port }, answer) {
  // Node would cut off an upload that takes more than five minutes.
  const server = createServer({ requestTimeout: 0 }, async (request, response) => {
    try {
      const url = new URL(`http://${request.headers.host}${request.url}`);
      const reply = request.method === 'OPTIONS' ? { status: 204 } : await answer(request, url);
      if (reply)
        response.writeHead(reply.status ?? 200, { ...corsFor(request), ...reply.headers }).end(reply.body);
    } catch (error) {
      response.writeHead(500, { ...corsFor(request), 'content-type': 'text/plain' }).end(error.message);
    }
  });
  await once(server.listen(port, bind), 'listening');
  return async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
}
