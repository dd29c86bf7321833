import { randomBytes, randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { NoAnswer } from '../../domain/faults.js';
import { filePath } from '../../domain/files.js';
import { deleteFile, downloadUrl, listFiles, writeInParts } from '../../functions/files/bucket.js';
import { createMediaStore } from '../../src/services/mediaStore.js';
import { createMeter } from '../../src/sync/meter.js';
import { createFleet } from '../support/fleet.js';
import { callerInProcess } from '../support/inProcess.js';

// The app's MediaStore and the functions, on the local bucket or on the one that TEST_BUCKET_… names.

const givenBucket = Object.fromEntries(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('TEST_BUCKET_'))
    .map(([name, value]) => [name.replace('TEST_', ''), value]),
);

let fleet;
let call;
beforeAll(async () => {
  fleet = await createFleet();
  call = await callerInProcess(fleet.captain, givenBucket);
});

async function inBucket() {
  const paths = [];
  for await (const files of listFiles(fleet.orgId)) paths.push(...files.map(({ path }) => path));
  return paths;
}
afterAll(async () => Promise.all((await inBucket()).map((path) => deleteFile(fleet.orgId, path))));

/** A device whose link carries 20 kB a turn, and drops once `budget` bytes of pieces have gone up. */
function newDevice(budget = Infinity) {
  const meter = createMeter(Date.now);
  const device = createMediaStore({
    meter: { ...meter, up: { size: () => 20_000 } },
    async call(name, data, { file } = {}) {
      if (!file) return call(name, data);
      if (device.sent + file.length > budget) throw new NoAnswer();
      device.sent += file.length;
      device.pieces.push(call(name, { ...data, base64: file.toString('base64') }));
      return device.pieces.at(-1);
    },
  });
  return Object.assign(device, { sent: 0, pieces: [] });
}

function newFile(size) {
  const [id, bytes] = [randomUUID(), randomBytes(size)];
  const path = filePath('expenses', id, randomUUID(), 'pdf');
  return {
    path,
    size,
    bytes,
    read: async (from, to) => bytes.subarray(from, to),
    record: () => fleet.put('expenses', fleet.expense({ id, receiptPath: path })),
  };
}

async function download({ path }, from = 0) {
  const [device, chunks] = [newDevice(), []];
  await device.get(await device.url(path), { from, onChunk: (chunk) => chunks.push(chunk) });
  return Buffer.concat(chunks);
}

test('a small file goes up whole and comes back the same', async () => {
  const [device, file] = [newDevice(), newFile(9_000)];
  await device.put(file).then(file.record);
  expect([device.sent, file.bytes.equals(await download(file))]).toEqual([0, true]);
});

test('a large file goes on from where its upload broke off, and its download from any byte', async () => {
  const [broken, restarted, file] = [newDevice(100_000), newDevice(), newFile(250_000)];
  await expect(broken.put(file)).rejects.toThrow(NoAnswer);
  await Promise.all(broken.pieces);
  const pieces = async () => (await inBucket()).filter((path) => path.startsWith('pieces/'));
  expect(await pieces()).toHaveLength(5);

  await restarted.put(file).then(file.record);
  expect([broken.sent + restarted.sent, await pieces()]).toEqual([file.size, []]);
  for (const from of [0, 123_457, file.size - 1])
    expect(file.bytes.subarray(from).equals(await download(file, from))).toBe(true);
});

test('an address takes only the size and type that it was signed for', async () => {
  const { path, size, bytes } = newFile(1_000);
  const [{ url }] = (await call('signUploads', { files: [{ path, size }] })).results;
  const put = async (type, body) =>
    (await fetch(url, { method: 'PUT', headers: { 'content-type': type }, body })).status;
  expect([await put('application/pdf', randomBytes(1_001)), await put('text/html', bytes)]).toEqual([
    403, 403,
  ]);
  expect(await put('application/pdf', bytes)).toBe(200);
  expect((await fetch(url.split('?')[0])).ok).toBe(false);
});

test('a file that is removed leaves the listing, and is then said to be missing', async () => {
  const [device, file] = [newDevice(), newFile(1_000)];
  await device.put(file);
  expect(await inBucket()).toContain(file.path);
  await device.remove(file.path).then(file.record);
  expect(await inBucket()).not.toContain(file.path);
  await expect(download(file)).rejects.toThrow('missing from the fleet’s storage');
});

test('an export goes up in parts, and comes down under its name', async () => {
  const chunks = Array.from({ length: 9 }, () => randomBytes(1_000_000));
  const size = await writeInParts(fleet.orgId, 'exports/trial', chunks, 'application/zip');
  const response = await fetch(await downloadUrl(fleet.orgId, 'exports/trial', 'L’Été (2).zip'));
  const bytes = Buffer.from(await response.arrayBuffer());
  expect([size, bytes.equals(Buffer.concat(chunks))]).toEqual([9_000_000, true]);
  expect(decodeURIComponent(response.headers.get('content-disposition'))).toMatch(
    /^attachment;.*L’Été \(2\)\.zip$/,
  );
});
