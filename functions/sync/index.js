export { checkIn } from './checkIn.js';
export { runCommands } from './runCommands.js';
