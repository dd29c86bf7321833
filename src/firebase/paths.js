const TOP_LEVEL = ['users', 'organisations'];

export const tablePath = (orgId, table) =>
  TOP_LEVEL.includes(table) ? table : `organisations/${orgId}/${table}`;
