import { officeTypeOf } from '@/domain/fileKinds';
import { FILE_TYPES } from '@/domain/files';
import { refuseIf } from '@/domain/refusal';
import { bytesAt } from '@/src/device/bytes';
import { shareFile } from '@/src/device/share';
import { jpegCopy } from '@/src/device/shrink';

const FILE_ENDING = /\.(pdf|jpe?g|png|heic|webp|tiff?|docx?|xls[xm]?)$/i;

/** Hands a stored file to the system under this name, with the ending that its bytes call for. */
export async function saveCopy(uri, type, name) {
  // Many mail and accounting programs cannot open WebP.
  if (type === 'webp') {
    const copy = await jpegCopy(uri);
    return saveCopy(copy.uri, 'jpg', name).finally(copy.discard);
  }
  const kind = type === 'office' ? officeTypeOf(await bytesAt(uri)) : { ending: type, ...FILE_TYPES[type] };
  refuseIf(!kind && 'This file is damaged. Ask whoever added it to attach it again.');
  return shareFile({ name: `${name.replace(FILE_ENDING, '')}.${kind.ending}`, mimeType: kind.mimeType, uri });
}
