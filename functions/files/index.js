export { removeFile } from './removeFile.js';
export { signDownload } from './signDownload.js';
export { signUploads } from './signUploads.js';
