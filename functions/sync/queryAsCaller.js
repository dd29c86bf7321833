import {
  documentsOf,
  fromDocument,
  fromTimestamp,
  toTimestamp,
  toValue,
} from '../../domain/firestoreJson.js';
import { NOT_AVAILABLE, refuseIf } from '../../domain/refusal.js';
import { tablePath } from '../../domain/tables/index.js';

export const OPERATORS = {
  '==': 'EQUAL',
  '!=': 'NOT_EQUAL',
  '>=': 'GREATER_THAN_OR_EQUAL',
  '<': 'LESS_THAN',
  in: 'IN',
  'array-contains': 'ARRAY_CONTAINS',
};

function structuredQuery(collection, { table, where, order, after, limit }) {
  const fieldOf = (name) => ({ fieldPath: name === 'id' ? '__name__' : name });
  function valueOf(name, value) {
    if (name === 'id') return { referenceValue: `${collection}/${value}` };
    return name === 'syncedAt' ? { timestampValue: toTimestamp(value) } : toValue(value);
  }
  const filters = where.map(([name, test, value]) => ({
    fieldFilter: { field: fieldOf(name), op: OPERATORS[test], value: valueOf(name, value) },
  }));
  return {
    from: [{ collectionId: table }],
    ...(filters.length > 0 && { where: { compositeFilter: { op: 'AND', filters } } }),
    orderBy: order.map((name) => ({ field: fieldOf(name), direction: 'ASCENDING' })),
    startAt: after && { values: order.map((name, index) => valueOf(name, after[index])), before: false },
    limit,
  };
}

/** Gives the `query` of `readPage`. It goes to Firestore with the caller's own token, so that the rules decide. */
export const queryAsCaller =
  ({ address, projectId }, { user, idToken }) =>
  async (query) => {
    const root = documentsOf(projectId);
    const collection = `${root}/${tablePath(user.orgId, query.table)}`;
    const parent = collection.slice(0, collection.lastIndexOf('/'));
    const [method, body] = query.id
      ? [`${root}:batchGet`, { documents: [`${collection}/${query.id}`] }]
      : [`${parent}:runQuery`, { structuredQuery: structuredQuery(collection, query) }];

    const response = await fetch(`${address}/v1/${method}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${idToken}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(40_000),
    });
    // A query that breaks off has its error as its last line.
    const lines = [await response.json()].flat();
    const { error } = lines.at(-1);
    refuseIf(error?.status === 'PERMISSION_DENIED' && NOT_AVAILABLE);
    if (error) throw new Error(`Firestore could not read ${query.table}: ${error.message}`);
    const rows = lines
      .flatMap(({ document, found }) => document ?? found ?? [])
      .map((document) => ({ record: fromDocument(document), storedAt: fromTimestamp(document.updateTime) }));
    return { rows, readAt: fromTimestamp(lines[0].readTime) };
  };
