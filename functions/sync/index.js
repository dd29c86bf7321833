export { checkIn } from './checkIn.js';
export { pulseAfterCommit } from './pulseAfterCommit.js';
export { receive } from './receive.js';
export { runCommands } from './runCommands.js';
