import { nameKey } from '../search.js';

/** The category that a spreadsheet names: by its name, its code, or both. */
export function categoryNamed(text, categories) {
  const key = nameKey(text.replace(/ [-–·:] /, ' '));
  const isNamed = ({ name, code = '' }) =>
    [name, `${code} ${name}`].some((each) => [key, nameKey(text)].includes(nameKey(each)));
  const coded = categories.filter(({ code }) => code && nameKey(code) === key);
  return categories.find(isNamed) ?? (coded.length === 1 ? coded[0] : undefined);
}
