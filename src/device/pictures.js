import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const FORMATS = { jpg: SaveFormat.JPEG, webp: SaveFormat.WEBP };

/**
 * Opens a picture as its camera held it, and then `turns` quarter turns clockwise, to be encoded as `jpg` or `webp` at
 * any size. That drops HEIC and the GPS tag.
 */
export async function openPicture(uri, turns = 0) {
  const opened = ImageManipulator.manipulate(uri);
  const picture = await (turns ? opened.rotate(90 * turns) : opened).renderAsync();
  return {
    width: picture.width,
    height: picture.height,
    async encode(dimensions, type, quality) {
      const resized = await ImageManipulator.manipulate(picture).resize(dimensions).renderAsync();
      const saved = await resized.saveAsync({ format: FORMATS[type], compress: quality });
      resized.release();
      const file = new File(saved.uri);
      return { uri: saved.uri, size: file.size, discard: () => file.delete() };
    },
    close: () => picture.release(),
  };
}
