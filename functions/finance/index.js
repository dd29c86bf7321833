export { exportRecap } from './exportRecap.js';
export { recordHistory } from './recordHistory.js';
