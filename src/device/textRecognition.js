import TextRecognition from '@react-native-ml-kit/text-recognition';
import { joinRows, turnsToUpright } from '@/domain/scan/rows';
import { jpegCopy } from './shrink';

// A phone's recogniser is part of the app.
export const hasRecogniser = async () => true;
export const canKeepRecogniser = hasRecogniser;
export const fetchRecogniserIfFast = hasRecogniser;

async function linesIn(uri, turns) {
  // On iOS, ML Kit gives frames as the sensor saw them, so a portrait photo's rows would come back as columns.
  const copy = await jpegCopy(uri, { turns });
  const { blocks } = await TextRecognition.recognize(copy.uri).finally(copy.discard);
  return blocks.flatMap((block) => block.lines);
}

/**
 * The `text` in a picture, one printed row to a line, and the quarter `turns` clockwise that would set it upright.
 * `onProgress` hears a share from 0 to 1.
 */
export async function recogniseText(uri, onProgress) {
  // ML Kit reports no progress of its own.
  onProgress?.(0.5);
  const lines = await linesIn(uri, 0);
  const turns = turnsToUpright(lines);
  const text = joinRows(turns ? await linesIn(uri, turns) : lines);
  onProgress?.(1);
  return { text, turns };
}
