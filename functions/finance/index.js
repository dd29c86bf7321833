export { recordHistory } from './recordHistory.js';
