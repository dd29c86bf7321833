import { onDocumentWritten } from 'firebase-functions/firestore';
import { toRecord } from '../common/store.js';
import { remind } from './remind.js';

/** A certificate that is already expiring when it is saved need not wait for the daily round. */
const remindOnSave = (table) =>
  onDocumentWritten({ document: `organisations/{orgId}/${table}/{id}` }, ({ data, params }) =>
    remind(params.orgId, table, data.after.exists ? [toRecord(data.after)] : []),
  );

export const remindOnCertificateSave = remindOnSave('certificates');
export const remindOnVesselCertificateSave = remindOnSave('vesselCertificates');
