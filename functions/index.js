export * from './accounts/index.js';
export * from './crew/index.js';
export * from './files/index.js';
export * from './finance/index.js';
export * from './sync/index.js';
export * from './vessel/index.js';
