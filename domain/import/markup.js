import sax from 'sax';
import { refuseIf } from '../refusal.js';
import { DAMAGED, MOST_ROWS, TOO_LONG } from './limits.js';

const DEEPEST = 200;

/**
 * A tree of `{ name, attributes, text, children }`, with names in capitals and without prefixes. Older OFX does not
 * close its values, so there each holds those that follow it.
 */
export function readMarkup(text) {
  refuseIf(!/<\/(OFX|(\w+:)?BkToCstmr\w+)\s*>/i.test(text) && DAMAGED);
  refuseIf(text.match(/<(STMTTRN|(\w+:)?Ntry)>/gi)?.length > MOST_ROWS && TOO_LONG);
  const open = [{ text: '', children: [] }];
  const addText = (more) => (open.at(-1).text += more);
  Object.assign(sax.parser(false, { noscript: true, position: false }), {
    onopentag({ name, attributes }) {
      const node = { name: name.split(':').at(-1), attributes, text: '', children: [] };
      open.at(-1).children.push(node);
      refuseIf(open.push(node) > DEEPEST && DAMAGED);
    },
    onclosetag: () => open.pop(),
    ontext: addText,
    oncdata: addText,
    onerror: () => refuseIf(DAMAGED),
  }).write(text);
  return open[0];
}

/** The outermost nodes with any of these names, at any depth. */
export const findAll = (node, ...names) =>
  node?.children.flatMap((child) => (names.includes(child.name) ? child : findAll(child, ...names))) ?? [];

/** The node that a path of names leads to, child by child. */
export const nodeAt = (node, ...path) =>
  path.reduce((parent, name) => parent?.children.find((child) => child.name === name), node);

export const textOf = (node) => node?.text.trim() ?? '';

export const textIn = (node, name) => textOf(findAll(node, name)[0]);
