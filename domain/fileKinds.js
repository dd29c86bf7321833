// What a file that someone picks is, by its bytes. Its name and the type that the system gives it may both be wrong.
import { unzipSync } from 'fflate';
import { startOf, typeOfBytes } from './files.js';
import { refuseIf } from './refusal.js';

const PICTURES = {
  common: /^(\xFF\xD8\xFF|\x89PNG|GIF8[79]a|BM[^]{4}\0\0|RIFF[^]{4}WEBP|[^]{4}ftypavi[fs])/,
  heic: /^[^]{4}ftyp(he[iv][cxms]|m[is]f1)/,
  tiff: /^(II\*\0|MM\0\*)/,
};

/** `common` for a picture that any browser opens, `heic` or `tiff`; undefined for what is no picture. */
export const pictureTypeOf = (bytes) =>
  Object.keys(PICTURES).find((type) => PICTURES[type].test(startOf(bytes)));

const OPEN_XML = 'application/vnd.openxmlformats-officedocument';
// Each is known by the name of a part that it `holds`. Excel refuses a workbook with macros under the plain ending.
const OFFICE_TYPES = [
  { holds: 'word/document.xml', ending: 'docx', mimeType: `${OPEN_XML}.wordprocessingml.document` },
  { holds: 'xl/vbaProject.bin', ending: 'xlsm', mimeType: 'application/vnd.ms-excel.sheet.macroEnabled.12' },
  { holds: 'xl/workbook.xml', ending: 'xlsx', mimeType: `${OPEN_XML}.spreadsheetml.sheet` },
  { holds: 'WordDocument', ending: 'doc', mimeType: 'application/msword' },
  { holds: 'Workbook', ending: 'xls', mimeType: 'application/vnd.ms-excel' },
];

function namesInZip(bytes) {
  const names = [];
  try {
    unzipSync(bytes, { filter: ({ name }) => void names.push(name) });
  } catch {
    return [];
  }
  return names;
}

// The older formats list their parts in entries of 128 bytes, each starting with a name in UTF-16.
const namesInCompoundFile = (bytes) =>
  Array.from({ length: bytes.length / 128 }, (_, entry) =>
    String.fromCharCode(...bytes.subarray(entry * 128, entry * 128 + 26)).replaceAll('\0', ''),
  );

/** The `ending` and `mimeType` of a whole Word or Excel file; undefined for any other. */
export function officeTypeOf(bytes) {
  if (typeOfBytes(bytes) !== 'office') return undefined;
  const names = startOf(bytes).startsWith('PK') ? namesInZip(bytes) : namesInCompoundFile(bytes);
  return OFFICE_TYPES.find(({ holds }) => names.includes(holds));
}

/** A TIFF's list of tags for its first page ends with the place of the next page's. */
function hasSecondPage(tiff) {
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const littleEndian = startOf(tiff).startsWith('II');
  const read = (bits, at) => (at + bits / 8 <= tiff.length ? view[`getUint${bits}`](at, littleEndian) : 0);
  const tags = read(32, 4);
  return read(32, tags + 2 + 12 * read(16, tags)) > 0;
}

/** Gives `picture`, or `pdf` or `office` where those are allowed, and refuses anything else. */
export function kindOfFile(bytes, { pdf, office }) {
  const picture = pictureTypeOf(bytes);
  refuseIf(
    picture === 'tiff' && hasSecondPage(bytes) && 'This TIFF has several pages. Scan or save it as a PDF.',
  );
  const kind =
    (picture && 'picture') ||
    (pdf && typeOfBytes(bytes) === 'pdf' && 'pdf') ||
    (office && officeTypeOf(bytes) && 'office');
  const wanted =
    (office && 'a photo, a PDF, or a Word or Excel file') || (pdf ? 'a photo or a PDF' : 'a photo');
  refuseIf(!kind && `Choose ${wanted}. This file is something else, whatever its name says.`);
  return kind;
}
