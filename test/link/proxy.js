import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { LOOPBACK, PORTS } from '../../dev/addresses.js';
import { createChannel } from './channel.js';

export const SATELLITE = { roundTrip: 700, kbps: 256 };
const FAST = { roundTrip: 0, kbps: Infinity };

const ignore = () => {};

function isBackEnd({ hostname, port }) {
  return [LOOPBACK, 'localhost'].includes(hostname) && Object.values(PORTS).includes(Number(port));
}

async function listen(server) {
  await once(server.listen(0, LOOPBACK), 'listening');
  return server.address().port;
}

/**
 * A browser's link to the local back end, as an HTTP proxy on loopback that can be cut, stalled and slowed.
 * It forwards to nothing else. The app itself, on `appPort`, is reached directly.
 */
export async function startLink(appPort) {
  const shape = { ...FAST, stalled: false };
  const [up, down] = [createChannel(shape), createChannel(shape)];
  const sockets = new Set();
  let isCut = false;

  const forwarder = http.createServer(
    { keepAliveTimeout: 600_000, requestTimeout: 0 },
    (request, response) => {
      const url = new URL(request.url);
      if (!isBackEnd(url)) return request.destroy();
      const meddling = link.meddle?.(request, url);
      if (meddling === 'break off') return request.destroy();
      if (meddling?.status) {
        const headers = {
          'access-control-allow-origin': request.headers.origin ?? '*',
          'access-control-allow-credentials': 'true',
          'access-control-allow-headers': '*, authorization',
        };
        return request
          .resume()
          .on('end', () => response.writeHead(meddling.status, headers).end(meddling.body));
      }
      const onward = http.request(
        url,
        { method: request.method, headers: request.headers, agent: false },
        (reply) => {
          if (meddling === 'lose the reply') return link.cut();
          response.writeHead(reply.statusCode, { ...reply.headers, connection: 'keep-alive' }).flushHeaders();
          return reply.on('error', () => response.destroy()).pipe(response);
        },
      );
      response.on('close', () => onward.destroy());
      return request.pipe(onward.on('error', () => response.destroy()));
    },
  );
  const forwarderPort = await listen(forwarder);

  const track = (socket) =>
    sockets.add(socket.on('error', ignore).on('close', () => sockets.delete(socket))) && socket;

  function admit(browser, opening) {
    // Chromium's own calls home are turned away here, so that they neither go out nor count as the app's.
    const [, target] = opening.toString('latin1').split(' ');
    if (!URL.canParse(target) || !isBackEnd(new URL(target))) return browser.destroy();
    const onward = track(net.connect({ port: forwarderPort, host: LOOPBACK, noDelay: true }));
    up.carry(browser, onward);
    down.carry(onward, browser);
    return browser.unshift(opening);
  }

  const shaper = net.createServer({ noDelay: true }, (browser) =>
    isCut ? browser.destroy() : track(browser).once('data', (opening) => admit(browser, opening)),
  );

  const link = {
    /** Playwright's `proxy` option. */
    proxy: {
      server: `http://${LOOPBACK}:${await listen(shaper)}`,
      bypass: `<-loopback>,localhost:${appPort},${LOOPBACK}:${appPort}`,
    },
    /** `(request, url)` may give `{ status, body }` to answer in the server's place, 'break off' or 'lose the reply'. */
    meddle: undefined,
    bytes: () => ({ sent: up.bytes, received: down.bytes }),
    slow: (speed) => Object.assign(shape, speed),
    stall: () => Object.assign(shape, { stalled: true }),
    cut() {
      isCut = true;
      sockets.forEach((socket) => socket.destroy());
    },
    restore() {
      [isCut, shape.stalled, link.meddle] = [false, false, undefined];
      up.pump();
      down.pump();
    },
    stop() {
      link.cut();
      shaper.close();
      forwarder.close();
    },
  };
  return link;
}
