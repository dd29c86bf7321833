export { followExport, startExport } from './jobs.js';
export { runExport } from './runExport.js';
