import pdfmake from 'pdfmake';
import roboto from 'pdfmake/fonts/Roboto.js';
import { SCRIPT_FONTS, withFonts } from './scripts.js';

// PDF's built-in fonts lose Ł, Greek and Cyrillic. A font is read only by a document that uses it.
const FONTS = { ...roboto, ...SCRIPT_FONTS };
pdfmake.setFonts(FONTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(FONTS).flatMap(Object.values).includes(path));

export const MARGIN = 40;

export const RULED = {
  hLineWidth: (row) => (row === 0 ? 0 : 0.5),
  hLineColor: (row) => (row === 1 ? 'black' : '#BBBBBB'),
  vLineWidth: () => 0,
  paddingLeft: (column) => (column === 0 ? 0 : 6),
  paddingRight: () => 0,
  paddingTop: () => 3,
  paddingBottom: () => 3,
};

export const right = (text, bold) => ({ text, bold, alignment: 'right' });

/** The bytes of an A4 document, with its `title` and the page's number at the foot of each page. */
export const makePdf = ({ title, content, ...more }) =>
  pdfmake
    .createPdf({
      info: { title, creator: 'Middlewatch' },
      pageSize: 'A4',
      pageMargins: [MARGIN, MARGIN, MARGIN, 48],
      defaultStyle: { fontSize: 8 },
      footer: (page, pages) => ({
        margin: [MARGIN, 16, MARGIN, 0],
        fontSize: 8,
        columns: [withFonts(title), { ...right(`Page ${page} of ${pages}`), width: 80 }],
      }),
      content: withFonts(content),
      ...more,
    })
    .getBuffer();
