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
