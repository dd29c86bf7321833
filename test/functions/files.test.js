import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { hasFile, privateDoc } from '../../dev/backend/data.js';
import { filePath, MAX_FILE_BYTES } from '../../domain/files.js';
import { call } from '../support/calls.js';
import { createFleet } from '../support/fleet.js';

const PHOTO = 'a receipt';
let fleet;

beforeAll(async () => {
  fleet = await createFleet();
});

const sign = async (...files) => (await call(fleet.captain, 'signUploads', { files })).results;
const put = async (url, body, type = 'image/jpeg') =>
  (await fetch(url, { method: 'PUT', headers: { 'content-type': type }, body })).status;

async function newReceipt() {
  const id = randomUUID();
  const path = filePath('expenses', id, randomUUID(), 'jpg');
  const [{ url }] = await sign({ path, size: PHOTO.length });
  return { path, url, point: (receiptPath) => fleet.put('expenses', fleet.expense({ id, receiptPath })) };
}

it('binds an upload to its key, type and length', async () => {
  const { url } = await newReceipt();
  expect(new URL(url).pathname).toContain(`/${fleet.orgId}/expenses/`);
  expect(await put(url, `${PHOTO} and more`)).toBe(403);
  expect(await put(url, PHOTO, 'text/html')).toBe(403);
  expect(await put(url.replace('/expenses/', '/documents/'), PHOTO)).toBe(403);
  expect(await put(url, PHOTO)).toBe(200);
  expect((await fetch(url.split('?')[0])).status).toBe(403);
});

it('serves a file only while its record points at it, and then never replaces or removes it', async () => {
  const { path, url, point } = await newReceipt();
  const download = async () => fetch((await call(fleet.manager, 'signDownload', { path })).url);
  await put(url, PHOTO);
  await expect(download()).rejects.toThrow('not available');

  await point(path);
  expect(await (await download()).text()).toBe(PHOTO);
  expect(await sign({ path, size: 1 })).toEqual([{ path, stored: true }]);
  await expect(call(fleet.captain, 'removeFile', { path })).rejects.toThrow('still uses');

  await point(undefined);
  await call(fleet.captain, 'removeFile', { path });
  await point(path);
  expect((await download()).status).toBe(404);
});

it('refuses each bad file with its reason, and signs the rest', async () => {
  const { path } = await newReceipt();
  const results = await sign(
    { path, size: MAX_FILE_BYTES + 1 },
    { path, size: 0 },
    { path: `../${path}`, size: 1 },
    { path: path.replace('expenses', 'vessels'), size: 1 },
    { path, size: MAX_FILE_BYTES },
  );
  expect(results.map(({ refused }) => refused)).toEqual([
    'This file is larger than 25 MB.',
    'This file is empty.',
    expect.stringContaining('not the path'),
    expect.stringContaining('not the path'),
    undefined,
  ]);
});

it('serves from any byte a file that it has joined, and keeps no piece of it', async () => {
  const { path, point } = await newReceipt();
  const send = (from, text) =>
    call(fleet.captain, 'uploadPiece', { path, size: PHOTO.length, from, base64: btoa(text) });
  await expect(send(2, 'receipts')).rejects.toThrow('too long');
  await Promise.all([send(5, 'eipt'), send(0, 'a r')]);
  expect(await send(2, 'Rece')).toEqual({ stored: true });
  await point(path);
  const { url } = await call(fleet.manager, 'signDownload', { path });
  const rest = await fetch(url, { headers: { range: 'bytes=2-' } });
  expect([rest.status, await rest.text()]).toEqual([206, 'receipt']);

  expect(await send(0, 'another 1')).toEqual({ stored: true });
  const { id: folder } = privateDoc('uploads', fleet.captain.id, path, PHOTO.length);
  expect([await (await fetch(url)).text(), await hasFile(fleet.orgId, `pieces/${folder}/0-3`)]).toEqual([
    PHOTO,
    false,
  ]);
});
