export { removeFile } from './removeFile.js';
export { removeUnusedFiles } from './removeUnusedFiles.js';
export { signDownload } from './signDownload.js';
export { signUploads } from './signUploads.js';
export { uploadPiece } from './uploadPiece.js';
