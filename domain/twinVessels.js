import { searchWords } from './search.js';
import { plainText } from './typed.js';

const TYPE_PREFIX = /^[ms][/.]?[yv]\.?\s+/i;

const plainName = (name) =>
  searchWords(plainText(name).trim().replace(TYPE_PREFIX, '')).join('').replaceAll('-', '');

/** A sentence for a name or IMO number that another vessel has. What `known` had already is not asked again. */
export function twinDoubts({ name, imo }, { known, vessels }) {
  const others = vessels.filter(({ id }) => id !== known?.id);
  const sameName =
    plainName(name) !== plainName(known?.name) &&
    others.find((other) => plainName(other.name) === plainName(name));
  const sameImo = imo && imo !== known?.imo && others.find((other) => other.imo === imo);
  const which = (vessel) => `${vessel.archived ? 'an archived' : 'a'} vessel called ${vessel.name}`;
  return [
    sameName && `The fleet already has ${which(sameName)}.`,
    sameImo && `IMO ${imo} already belongs to ${which(sameImo)}.`,
  ].filter(Boolean);
}
