import { RULED } from '../../pdf/document.js';

export const WIDTH = 515;
export const INK = {
  navy: '#16324F',
  blue: '#2B6CA8',
  pale: '#B9CFE3',
  wash: '#EEF3F8',
  grey: '#5B6875',
  red: '#B3362F',
  green: '#1E7A52',
};

const LINES = { ...RULED, hLineColor: (row) => (row === 1 ? INK.navy : '#D5DCE3') };

export const label = (text, more) => ({
  text: text.toUpperCase(),
  fontSize: 7,
  bold: true,
  characterSpacing: 0.5,
  color: INK.grey,
  ...more,
});

export const small = (text, more) => ({ text, fontSize: 7.5, color: INK.grey, ...more });

/** The first head is the table's title. Columns from `figuresFrom` on are set to the right. A cell is text or a node. */
export function table({ heads, rows, widths, figuresFrom = 1, ...more }) {
  const aligned = (cells) =>
    cells.map((cell, index) => ({
      alignment: index >= figuresFrom ? 'right' : 'left',
      ...(typeof cell === 'object' ? cell : { text: cell }),
    }));
  const top = heads.map((text, index) => label(text, index === 0 && { color: INK.navy }));
  return {
    layout: LINES,
    marginTop: 18,
    table: {
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      widths,
      body: [top, ...rows].map(aligned),
    },
    ...more,
  };
}

export const inBold = (cells) =>
  cells.map((cell) => ({ ...(typeof cell === 'object' ? cell : { text: cell }), bold: true }));
