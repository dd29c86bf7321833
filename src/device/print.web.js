// A phone's browser prints the whole page when asked for a frame, so the document joins the page, for print only.
const IN_PLACE_OF_THE_APP = `
  html, body { height: auto; overflow: visible; background: #fff; color-scheme: light }
  body > :not(#printed) { display: none !important }
  #printed { display: block }`;
// Longer than a double tap.
const SETTLES_IN = 2_000;

let removeLast;

/** Gives the function that removes it again. */
function addToPage(html) {
  const { title, head, body } = new DOMParser().parseFromString(html, 'text/html');
  const style = Object.assign(head.querySelector('style'), { media: 'print' });
  style.append(IN_PLACE_OF_THE_APP);
  const printed = Object.assign(document.createElement('div'), { id: 'printed', hidden: true });
  printed.append(style, ...body.childNodes);
  document.body.append(printed);
  // A saved PDF is named after the page's title.
  const appTitle = document.title;
  document.title = title;
  return () => {
    printed.remove();
    if (document.title === title) document.title = appTitle;
  };
}

/** Opens the browser's print dialog, which also saves a PDF. On the web, expo-print would ignore the HTML. */
export async function printPage({ html }) {
  removeLast?.();
  const [remove, printedAt, listening] = [addToPage(html), performance.now(), new AbortController()];
  removeLast = () => listening.abort();
  listening.signal.addEventListener('abort', remove);
  // A phone goes on reading the page after `afterprint`, so the document stays until the app is used again.
  const removeOnUse = ({ timeStamp }) => timeStamp - printedAt > SETTLES_IN && listening.abort();
  for (const use of ['pointerdown', 'keydown'])
    document.addEventListener(use, removeOnUse, { capture: true, signal: listening.signal });
  window.print();
}
