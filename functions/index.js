// First, since a function takes its region as it is defined.
import './common/region.js';

export * from './accounts/index.js';
export * from './crew/index.js';
export * from './exports/index.js';
export * from './files/index.js';
export * from './finance/index.js';
export * from './sync/index.js';
export * from './vessel/index.js';
