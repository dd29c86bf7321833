const KEEP_MS = 60_000;

async function contentOf({ text, base64, uri }) {
  if (uri) return (await fetch(uri)).blob();
  return text ?? Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

/** Downloads a file. Its content is one of `text`, `base64` or the `uri` of a local file. */
export async function shareFile({ name, mimeType, ...content }) {
  const href = URL.createObjectURL(new Blob([await contentOf(content)], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}

/** Saves a file of any size straight to the disk. A frame asks for it, so that the app stays if the link has expired. */
export function downloadFrom(src) {
  document.body.append(Object.assign(document.createElement('iframe'), { src, hidden: true }));
}
