/** Opens a picture, upright, to be encoded as JPEG at any size. That drops the GPS tag. */
export async function openPicture(uri) {
  const picture = await createImageBitmap(await (await fetch(uri)).blob());
  return {
    width: picture.width,
    height: picture.height,
    async encode({ width, height }, quality) {
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      // JPEG has no transparency: without paper beneath, dark print on a clear ground would turn all black.
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(picture, 0, 0, width, height);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      const encoded = URL.createObjectURL(blob);
      return { uri: encoded, size: blob.size, discard: () => URL.revokeObjectURL(encoded) };
    },
    close: () => picture.close(),
  };
}
