import { formatDate } from '@/domain/dates';
import { parseFilePath } from '@/domain/files';
import { refuseIf } from '@/domain/refusal';

export function certificateActions(runtime) {
  // A file's path names its record, so a copy that was attached to a new certificate is attached afresh.
  async function copyFor({ table, id }, path) {
    const { recordId, type } = parseFilePath(path);
    return recordId === id ? path : runtime.attach(table, id, { uri: await runtime.openFile(path), type });
  }

  return {
    /** It stays one record, so the old expiry stops reminding, and two devices that both renew it make no second. */
    async renew(held, values) {
      refuseIf(
        values.issuedOn < held.issuedOn &&
          `A renewal cannot be older than the certificate that it replaces, issued ${formatDate(held.issuedOn)}.`,
      );
      const filePath = values.filePath && (await copyFor(held, values.filePath));
      await runtime.save(held.table, { ...values, filePath, id: held.id }, held);
    },
  };
}
