import { expect, it, vi } from 'vitest';
import { filePath } from '@/domain/files';
import { createMediaStore } from './mediaStore';

const pathIn = (table) => filePath(table, crypto.randomUUID(), crypto.randomUUID(), 'jpg');

it('asks for one portrait at a time, and for a receipt without waiting for them', async () => {
  const asked = [];
  const neverAnswers = (_name, { path }) => new Promise(() => asked.push(path));
  const { url } = createMediaStore({ call: neverAnswers });
  const [first, second, receipt] = ['users', 'users', 'expenses'].map(pathIn);
  for (const path of [first, second, receipt]) url(path);
  await vi.waitFor(() => expect(asked).toContain(first));
  expect(asked).toEqual([receipt, first]);
});
