import { describe, expect, it } from 'vitest';
import { filesOf, TABLES } from '../../domain/tables/index.js';
import { buildSampleFleet } from './index.js';

describe('the sample fleet', () => {
  const now = Date.parse('2027-03-15T10:00:00Z');
  const { records, files, accounts } = buildSampleFleet({ now });

  it('holds only records that people could have entered, each with its files', () => {
    for (const [table, { schema }] of Object.entries(TABLES)) {
      for (const record of records[table]) {
        expect(schema?.safeParse(record).error, `${table} ${record.id}`).toBeUndefined();
        expect(filesOf(table, record).filter((path) => !files.has(path))).toEqual([]);
      }
    }
  });

  it('has a User with the stated role for every login', () => {
    for (const { username, role } of accounts) {
      expect(records.users.filter((user) => user.username === username)).toMatchObject([{ role }]);
    }
  });

  it('is the same for one seed and can be made larger', () => {
    expect(buildSampleFleet({ now }).records.expenses).toEqual(records.expenses);
    const large = buildSampleFleet({ now, seed: 2, size: { vessels: 12, expenses: 5000 } }).records;
    expect(large.vessels).toHaveLength(12);
    expect(new Set(large.expenses.map(({ id }) => id)).size).toBe(5000);
  });
});
