export { closeMonth, reopenMonth } from './closing.js';
export { exportRecap } from './exportRecap.js';
export { recordHistory } from './recordHistory.js';
