// The app imports this only when it has something to read, so the readers are no part of the first screen's script.
export { readCertificate } from './certificate.js';
export { readInvoice } from './invoice.js';
