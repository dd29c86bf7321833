export { remindOfExpiries } from './remindOfExpiries.js';
export { remindOnCertificateSave, remindOnVesselCertificateSave } from './remindOnSave.js';
