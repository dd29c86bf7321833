// Photos whose bytes are the words printed on them, so that a test can tell which was read, turned or sent.
import { randomUUID } from 'node:crypto';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { pickedFile } from './pickedFile.js';

const WEBP = 'RIFF....WEBP';
const DIRECTIONS = { 0: { x: 9, y: 0 }, 90: { x: 0, y: 9 }, 180: { x: -9, y: 0 }, 270: { x: 0, y: -9 } };

/** `angle` is how far clockwise the paper lies. */
export const photoOf = (rows, angle = 0) => pickedFile(`${rows[0]}.jpg`, JSON.stringify({ rows, angle }));

export const paperIn = (text) => JSON.parse(text.replace(WEBP, ''));

const paperAt = (uri) => paperIn(new File(uri).textSync());

function contextFor(paper) {
  async function saveAsync() {
    const file = new File(Paths.cache, randomUUID());
    file.write(WEBP + JSON.stringify(paper));
    return { uri: file.uri };
  }
  return {
    resize: () => contextFor(paper),
    rotate: (degrees) => contextFor({ ...paper, angle: (paper.angle + degrees) % 360 }),
    renderAsync: async () => ({ paper, width: 900, height: 1200, release() {}, saveAsync }),
  };
}

export function carryPapersThroughPictures() {
  jest
    .spyOn(ImageManipulator, 'manipulate')
    .mockImplementation((source) => contextFor(source.paper ?? paperAt(source)));
  TextRecognition.recognize.mockImplementation(async (uri) => {
    const { rows, angle } = paperAt(uri);
    const lines = rows.map((text, row) => ({
      text,
      frame: { left: 0, top: row * 30, width: 200, height: 20 },
      cornerPoints: [{ x: 0, y: 0 }, DIRECTIONS[angle]],
    }));
    return { blocks: [{ lines }] };
  });
}
