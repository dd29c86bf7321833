import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { hasFile, privateDoc, putFile } from '../../dev/backend/data.js';
import { DAY } from '../../domain/dates.js';
import { filePath, MAX_FILE_BYTES } from '../../domain/files.js';
import { call } from '../support/calls.js';
import { createFleet } from '../support/fleet.js';
import { runSchedule } from '../support/standins.js';

const newPath = (table, id) => filePath(table, id, randomUUID(), 'jpg');

it('signs one person 2 GB a day, and counts a file that is tried again or sent in pieces once', async () => {
  const { crew, otherCrew } = await createFleet();
  const files = Array.from({ length: 100 }, () => ({
    path: newPath('certificates', 'c'),
    size: MAX_FILE_BYTES,
  }));
  const sign = async (person, some) => (await call(person, 'signUploads', { files: some })).results;
  for (const person of [crew, crew, otherCrew])
    expect((await sign(person, files)).filter(({ url }) => url)).toHaveLength(76);
  expect(await sign(crew, files.slice(-1))).toMatchObject([{ refused: expect.stringContaining('tomorrow') }]);
  const sendPiece = (file, from) => call(crew, 'uploadPiece', { ...file, from, base64: 'AAAA' });
  await sendPiece(files[0], 0);
  expect([await sendPiece(files[0], 3), await sendPiece(files.at(-1), 0)]).toMatchObject([
    { missing: [[6, MAX_FILE_BYTES]] },
    { refused: expect.stringContaining('tomorrow') },
  ]);
});

it('removes old files that nothing can need, and no others', async () => {
  const fleet = await createFleet();
  const longAgo = Date.now() - 91 * DAY;
  const unfinished = { path: newPath('expenses', 'slow'), size: 6 };
  const sendPiece = (from) => call(fleet.captain, 'uploadPiece', { ...unfinished, from, base64: 'AAAA' });
  await sendPiece(0);
  const paths = {
    piece: `pieces/${privateDoc('uploads', fleet.captain.id, unfinished.path, 6).id}/0-3`,
    inUse: newPath('expenses', 'e'),
    inHistory: newPath('expenses', 'e'),
    ofLostEdit: newPath('expenses', 'e'),
    ofDeletedEntry: newPath('expenses', 'deleted'),
    awaitingItsRecord: newPath('expenses', 'atSea'),
    replacedUnsent: newPath('expenses', 'e'),
    abandoned: newPath('expenses', 'never'),
    ofDeletedDocument: newPath('documents', 'd'),
  };
  for (const [name, path] of Object.entries(paths))
    await putFile(fleet.orgId, path, 'bytes', name === 'awaitingItsRecord' ? longAgo + 2 * DAY : longAgo);
  await fleet.put('expenses', fleet.expense({ id: 'e', receiptPath: paths.inUse }));
  await fleet.put(
    'expenses',
    fleet.expense({ id: 'deleted', receiptPath: paths.ofDeletedEntry, deletedAt: longAgo }),
  );
  await fleet.put('history', { expenseId: 'e', changes: [{ field: 'receiptPath', from: paths.inHistory }] });
  await fleet.put('notifications', { lostEdit: { id: 'e', values: { receiptPath: paths.ofLostEdit } } });
  await fleet.put('documents', { id: 'd', filePath: paths.ofDeletedDocument, deletedAt: longAgo });

  await runSchedule('removeUnusedFiles');
  const removed = [];
  for (const [name, path] of Object.entries(paths))
    if (!(await hasFile(fleet.orgId, path))) removed.push(name);
  expect(removed).toEqual(['piece', 'replacedUnsent', 'abandoned', 'ofDeletedDocument']);
  expect(await sendPiece(3)).toEqual({ missing: [[0, 3]] });
});
