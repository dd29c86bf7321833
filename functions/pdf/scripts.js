// pdfmake has no fallback fonts and lays words out from left to right, so text is cut into runs by script first.
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

function family(name, file) {
  const [normal, bold] = ['400Regular', '700Bold'].map((weight) =>
    resolve(`@expo-google-fonts/${name}/${weight}/${file}_${weight}.ttf`),
  );
  return { normal, bold, italics: normal, bolditalics: bold };
}

export const SCRIPT_FONTS = {
  Arabic: family('noto-sans-arabic', 'NotoSansArabic'),
  Hebrew: family('noto-sans-hebrew', 'NotoSansHebrew'),
  Thai: family('noto-sans-thai', 'NotoSansThai'),
  Devanagari: family('noto-sans-devanagari', 'NotoSansDevanagari'),
  Korean: family('nanum-gothic', 'NanumGothic'),
  // It has Japanese kana and the traditional characters too.
  Chinese: family('noto-sans-sc', 'NotoSansSC'),
};

const LETTERS = {
  Arabic: '\u0600-\u06ff\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc\u200c',
  Hebrew: '\u0591-\u05f4\ufb1d-\ufb4f',
  Thai: '\u0e01-\u0e5b',
  Devanagari: '\u0900-\u097f\u200d',
  Korean: '\\p{Script=Hangul}',
  Chinese: '\\p{Script=Han}\u3000-\u30ff\u3200-\u33ff\uff01-\uffee',
};
const RUN = new RegExp(
  [
    ...Object.entries(LETTERS).map(([font, letters]) => `(?<${font}>[${letters}]+)`),
    `[^${Object.values(LETTERS).join('')}]+`,
  ].join('|'),
  'gu',
);

const BACKWARD = `[${LETTERS.Arabic}${LETTERS.Hebrew}]`;
const BACKWARD_PHRASE = new RegExp(`${BACKWARD}+(?:[ \\d"'.,&-]+${BACKWARD}+)*`, 'gu');
const ITS_WORDS = new RegExp(`${BACKWARD}+|\\d+(?:[.,]\\d+)*|.`, 'gu');
const backwards = (pieces) => [...pieces].reverse().join('');

// The font turns each word round by itself, and would do so to a number in Arabic digits too.
const inPrintedOrder = (text) =>
  text
    .replace(BACKWARD_PHRASE, (phrase) => backwards(phrase.match(ITS_WORDS)))
    .replace(/[\u0660-\u0669\u06f0-\u06f9]+/g, backwards);

function inItsFonts(text) {
  const runs = [...inPrintedOrder(text).matchAll(RUN)].map(({ 0: run, groups }) => ({
    text: run,
    font: Object.keys(groups).find((font) => groups[font]),
  }));
  return runs.some(({ font }) => font) ? { text: runs } : text;
}

const HOLDS_TEXT = ['text', 'stack', 'columns', 'table', 'body'];

/** pdfmake's content, with a font that has its letters for each piece of text in it. */
export function withFonts(node) {
  if (typeof node === 'string') return inItsFonts(node);
  if (Array.isArray(node)) return node.map(withFonts);
  const part = HOLDS_TEXT.find((name) => node?.[name]);
  if (!part) return node;
  const inside = withFonts(node[part]);
  return { ...node, [part]: part === 'text' ? (inside.text ?? inside) : inside };
}
