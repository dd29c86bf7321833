import { beforeEach, describe, expect, test } from 'vitest';
import { HOUR, MINUTE } from '../../domain/dates.js';
import { filePath } from '../../domain/files.js';
import { keepPreferences, namedAttachments } from '../../domain/vessel/papers.js';
import { PREFERENCE } from '../../src/offline/locals.js';
import { localName } from '../../src/offline/waitingFiles.js';
import { fileOf } from '../fakes/memoryBucket.js';
import { pickedPhoto } from '../fakes/memoryDevice.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { boardAs, expense, launch, pass, restart, runInFakeTime, whileOffline } from './harness.js';

runInFakeTime();

const PDF = { size: 5_000, text: '%PDF-1.4' };
const SLOW_PDF = { ...PDF, pieces: 25, pause: 12_000 };
const LOGIN_PAGE = fileOf('\n<!DOCTYPE html><h1>Marina Wi-Fi: log in</h1>');

let server;
let chef;
beforeEach(async () => {
  server = createMemoryFleet();
  chef = await boardAs(server, 'chef');
});

function putFile(table, id, file) {
  const path = filePath(table, id, crypto.randomUUID(), 'pdf');
  if (file) server.bucket.set(path, file);
  return path;
}

function addProcedure(id, file = PDF, vesselId = 'halcyon') {
  const attachments = [putFile('procedures', id, file)];
  server.put('procedures', { id, vesselId, title: id, body: 'Muster', attachments, updatedAt: 1 });
  return attachments[0];
}

function addDocument(id, folder, file = PDF) {
  const access = { vesselId: 'halcyon', visibility: 'all', allowedUserIds: [] };
  server.put('documents', { ...access, id, folder, title: id, filePath: putFile('documents', id, file) });
  return server.get('documents', id);
}

const store = () => chef.device.disk.get('middlewatch-files-chef');
const expectHeld = (...paths) => expect(new Set(store().keys())).toEqual(new Set(paths.map(localName)));
const requests = (...names) =>
  chef.link.requests.map(({ name }) => name).filter((name) => names.includes(name));
const keep = ({ runtime }, key) => runtime.locals.set(PREFERENCE + key, true);
const whyNotOpen = async (path) =>
  (await Promise.all([chef.runtime.openFile(path).catch(({ message }) => message), pass(2 * MINUTE)]))[0];

describe('fetching ahead', () => {
  test('"Up to date" waits for a procedure’s attachment, which then opens with no link', async () => {
    const path = addProcedure('fire', SLOW_PDF);
    await pass(4 * MINUTE);
    expect(chef.badge()).toBe('Syncing · 1 file');
    await pass(2 * MINUTE);
    expect(chef.badge()).toBe('Up to date');

    chef = await restart(chef);
    await pass();
    expect([chef.badge(), requests('download')]).toEqual(['Up to date', ['download']]);
    chef.link.set('down');
    expect(await chef.runtime.openFile(path)).toContain(localName(path));
  });

  test('spares the office the attachments of the whole fleet', async () => {
    addProcedure('fire');
    const manager = await boardAs(server, 'manager');
    expect([manager.badge(), manager.device.disk.get('middlewatch-files-manager').size]).toEqual([
      'Up to date',
      0,
    ]);
  });

  test('covers a kept folder’s later documents and a kept document’s new file, whichever tab marks them', async () => {
    const [plan, manual] = [addDocument('plan', 'Plans'), addDocument('manual', 'Manuals')];
    addDocument('handbook', 'Manuals');
    const second = await launch(chef.device);
    await keep(second, keepPreferences(plan).folder);
    await keep(chef, keepPreferences(manual).own);
    await pass();
    expectHeld(plan.filePath, manual.filePath);

    const later = [addDocument('docking', 'plans'), addDocument('manual', 'Manuals')];
    await pass();
    for (const paper of later) expect(await second.runtime.isFileHere(paper.filePath)).toBe(true);
    expect([requests('download').length, second.badge()]).toEqual([4, 'Up to date']);
  });

  test('waits for what is to be sent, and gives way to a critical alert', async () => {
    await whileOffline(chef, async () => {
      addProcedure('fire', SLOW_PDF);
      const receiptPath = await chef.runtime.attach('expenses', 'a', pickedPhoto());
      await chef.runtime.save('expenses', expense({ id: 'a', receiptPath }));
    });
    const alert = { vesselId: 'halcyon', level: 'critical', text: 'Fire', raisedAt: Date.now() };
    await chef.runtime.save('alerts', alert);
    await pass(7 * MINUTE);
    expect(requests('upload', 'commit', 'download')).toEqual([
      'upload',
      'commit',
      'download',
      'commit',
      'download',
    ]);
    expect(chef.badge()).toBe('Up to date');
  });

  test('is not held up by a file that the bucket lacks', async () => {
    const [lost, sound] = [addProcedure('lost', null), addProcedure('sound')];
    await pass();
    expectHeld(sound);
    expect(chef.runtime.status()).toMatchObject({
      label: 'Up to date',
      lackingFiles: [{ path: lost, state: 'missing' }],
    });
    server.bucket.set(lost, PDF);
    await pass(HOUR);
    expectHeld(sound, lost);
  });

  test.each([
    ['a failing bucket', { bucketReply: { status: 500 } }, 5],
    ['a full device', { storageFault: 'full' }, 1],
  ])('spends little airtime on %s, says so, and goes on at Sync now', async (_, trouble, tries) => {
    Object.assign(chef.device, trouble);
    const path = addProcedure('fire');
    await pass(50 * MINUTE);
    expect([chef.badge(), requests('download').length]).toEqual(['1 file not fetched', tries]);
    Object.assign(chef.device, { bucketReply: undefined, storageFault: undefined });
    chef.runtime.syncNow();
    await pass();
    expectHeld(path);
    expect(chef.badge()).toBe('Up to date');
  });
});

describe('a download', () => {
  test.each([
    ['a login page', { ...LOGIN_PAGE, type: 'text/html' }, /login page/],
    ['a login page that calls itself a PDF', { ...LOGIN_PAGE, type: 'application/pdf' }, /login page/],
    ['a login page’s 404', { ...LOGIN_PAGE, type: 'text/html', status: 404 }, /login page/],
    ['a 511', { status: 511 }, /login page/],
    ['half of the file', { ...PDF, size: 2_500 }, /other than the file/],
    ['more than the file', { ...PDF, size: 5_001 }, /other than the file/],
    ['a page of the file’s own length', { ...LOGIN_PAGE, size: PDF.size }, /damaged/],
    ['a 404', { status: 404, type: 'application/xml' }, /missing from the fleet’s storage/],
    ['a 500', { status: 500 }, /server had a problem/],
    ['silence', { ...PDF, pause: HOUR }, /No connection/],
  ])('that brings %s stores nothing, says why, and can be tried again', async (_, reply, words) => {
    const path = addDocument('plan', 'Plans').filePath;
    await pass();
    chef.device.bucketReply = reply;
    expect(await whyNotOpen(path)).toMatch(words);
    expectHeld();
    chef.device.bucketReply = undefined;
    await whyNotOpen(path);
    expectHeld(path);
  });

  test('replaces a login page that version 1.0 stored', async () => {
    const path = addDocument('plan', 'Plans').filePath;
    await pass();
    store().set(localName(path), LOGIN_PAGE);
    expect(await chef.runtime.isFileHere(path)).toBe(false);
    await whyNotOpen(path);
    expect(store().get(localName(path))).toEqual(PDF);
  });

  test.each([
    [
      'access was removed',
      () => {
        server.put('documents', { id: 'plan', visibility: 'managers' });
        server.put('vessels', { id: 'halcyon', documentAccessVersion: 1 });
      },
    ],
    ['its document was deleted', () => server.put('documents', { id: 'plan', deletedAt: Date.now() })],
    ['signing out', () => chef.signOut()],
  ])('that ends after %s leaves nothing', async (_, endAccess) => {
    const path = addDocument('plan', 'Plans', SLOW_PDF).filePath;
    await pass(MINUTE);
    const refused = expect(chef.runtime.openFile(path)).rejects.toThrow();
    await pass();
    await endAccess();
    await Promise.all([refused, pass(6 * MINUTE)]);
    expectHeld();
  });
});

test('a login page’s answer to an upload is not taken for the bucket’s', async () => {
  chef.device.bucketReply = LOGIN_PAGE;
  const receiptPath = await chef.runtime.attach('expenses', 'a', pickedPhoto());
  await chef.runtime.save('expenses', expense({ id: 'a', receiptPath }));
  await pass(HOUR);
  chef.device.bucketReply = undefined;
  await pass(3 * MINUTE);
  expect(server.applied).toMatchObject([{ id: 'a', hasFiles: true }]);
});

test('attachments keep their names when two people each add one, and a removed one’s name goes', async () => {
  addProcedure('fire');
  const apps = {
    'Muster list.pdf': await boardAs(server, 'captain'),
    'Fire plan.pdf': await boardAs(server, 'manager'),
  };
  for (const [name, { runtime }] of Object.entries(apps)) {
    const path = await runtime.attach('procedures', 'fire', pickedPhoto());
    const attachments = [...runtime.get('procedures', 'fire').attachments, path];
    await runtime.save('procedures', { id: 'fire', attachments, attachmentNames: [{ path, name }] });
  }
  await pass();
  const [first, ...added] = namedAttachments(chef.runtime.get('procedures', 'fire'));
  expect([first, ...added].map(({ name }) => name)).toEqual(['Attachment 1', ...Object.keys(apps)]);

  await apps['Fire plan.pdf'].runtime.save('procedures', { id: 'fire', attachments: [added[1].path] });
  await pass();
  expect(server.get('procedures', 'fire').attachmentNames).toEqual([added[1]]);
});
