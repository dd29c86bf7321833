import TextRecognition from '@react-native-ml-kit/text-recognition';
import { joinRows } from '@/domain/scan/rows';
import { jpegCopy } from './shrink';

/** The text in a picture, one printed row to a line. `onProgress` hears a share from 0 to 1. */
export async function recogniseText(uri, onProgress) {
  // On iOS, ML Kit gives frames as the sensor saw them, so a portrait photo's rows would come back as columns.
  const copy = await jpegCopy(uri);
  // ML Kit reports no progress of its own.
  onProgress?.(0.5);
  const { blocks } = await TextRecognition.recognize(copy.uri).finally(copy.discard);
  onProgress?.(1);
  return joinRows(blocks.flatMap((block) => block.lines));
}
