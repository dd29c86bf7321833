import TextRecognition from '@react-native-ml-kit/text-recognition';
import { joinRows } from '@/domain/scan/rows';

/** The text in a picture, one printed row to a line. `onProgress` hears a share from 0 to 1. */
export async function recogniseText(uri, onProgress) {
  // ML Kit reports no progress of its own.
  onProgress?.(0.5);
  const { blocks } = await TextRecognition.recognize(uri);
  onProgress?.(1);
  return joinRows(blocks.flatMap((block) => block.lines));
}
