import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { LOOPBACK, PORTS } from '../../dev/addresses.js';
import { createChannel } from './channel.js';

// Speeds are in kbit/s, and times in milliseconds.
export const FAST = { roundTrip: 0, down: Infinity, up: Infinity };
export const SATELLITE = { roundTrip: 700, down: 256, up: 256 };
export const THIN = { roundTrip: 1000, down: 88, up: 22 };
// The first drop comes early, so that short work meets one too.
export const BROKEN = { ...THIN, drops: { first: 8_000, every: 60_000, lasting: 3_000 } };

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
  const [up, down] = ['up', 'down'].map((direction) => createChannel(shape, direction));
  const sockets = new Set();
  let isCut = false;
  let dropping;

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

  function dropIn(delay, drops) {
    dropping = setTimeout(() => {
      link.cut();
      dropping = setTimeout(() => {
        link.restore();
        dropIn(drops.every - drops.lasting, drops);
      }, drops.lasting);
    }, delay);
  }

  const link = {
    /** Playwright's `proxy` option. */
    proxy: {
      server: `http://${LOOPBACK}:${await listen(shaper)}`,
      bypass: `<-loopback>,localhost:${appPort},${LOOPBACK}:${appPort}`,
    },
    /** `(request, url)` may give `{ status, body }` to answer in the server's place, 'break off' or 'lose the reply'. */
    meddle: undefined,
    bytes: () => ({ sent: up.bytes, received: down.bytes }),
    slow({ drops, ...speed }) {
      Object.assign(shape, speed);
      clearTimeout(dropping);
      if (drops) dropIn(drops.first, drops);
    },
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
      clearTimeout(dropping);
      link.cut();
      shaper.close();
      forwarder.close();
    },
  };
  return link;
}
