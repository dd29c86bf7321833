export { checkIn } from './checkIn.js';
export { readOlder } from './readOlder.js';
export { runCommands } from './runCommands.js';
