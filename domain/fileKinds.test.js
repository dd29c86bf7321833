import { zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { kindOfFile, officeTypeOf } from './fileKinds.js';
import { FILE_TYPES } from './files.js';

const bytes = (text) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));
const zipOf = (...names) => zipSync(Object.fromEntries(names.map((name) => [name, bytes('<x/>')])));
const compoundFile = (part) =>
  bytes('\xD0\xCF\x11\xE0'.padEnd(512, '\0') + [...part].join('\0').padEnd(128, '\0'));
const tiff = (nextPage) => bytes(`II*\0\x08\0\0\0\0\0${nextPage}\0\0\0`);
const ANY = { pdf: true, office: true };

it.each([
  ['a JPEG', bytes('\xFF\xD8\xFF\xE1'), 'picture'],
  ['an iPhone’s photo', bytes('\0\0\0\x1Cftypheic'), 'picture'],
  ['a scanner’s page', tiff('\0'), 'picture'],
  ['a PDF after a stray line', bytes('\r\n%PDF-1.7'), 'pdf'],
  ['a Word file', zipOf('word/document.xml'), 'office'],
])('knows %s by its bytes', (_, file, kind) => {
  expect(kindOfFile(file, ANY)).toBe(kind);
});

it.each([
  ['text', bytes('BMW service, as agreed'), ANY, 'Choose a photo, a PDF, or a Word or Excel file.'],
  ['any other archive', zipOf('setup.exe'), ANY, 'something else'],
  ['half a Word file', zipOf('word/document.xml').subarray(0, 40), ANY, 'something else'],
  ['a Word file as a receipt', zipOf('word/document.xml'), { pdf: true }, 'Choose a photo or a PDF.'],
  ['a PDF as a portrait', bytes('%PDF-1.7'), {}, 'Choose a photo.'],
  ['a TIFF whose other pages would be lost', tiff('\x40'), ANY, 'several pages'],
])('refuses %s', (_, file, allowed, words) => {
  expect(() => kindOfFile(file, allowed)).toThrow(words);
});

it('gives each Word and Excel file its own ending', () => {
  const files = [
    zipOf('[Content_Types].xml', 'word/document.xml'),
    zipOf('xl/workbook.xml'),
    zipOf('xl/workbook.xml', 'xl/vbaProject.bin'),
    compoundFile('WordDocument'),
    compoundFile('Workbook'),
  ];
  expect(files.map((file) => officeTypeOf(file).ending)).toEqual(['docx', 'xlsx', 'xlsm', 'doc', 'xls']);
});

it('ends every path in a way that version 1.0 knows', () => {
  expect(new Set(Object.values(FILE_TYPES).map(({ pathEnding }) => pathEnding))).toEqual(
    new Set(['jpg', 'pdf']),
  );
});
