import { extractTextFromPage, getPageCount } from 'expo-pdf-text-extract';
import PdfPageImage from 'react-native-pdf-page-image';
import { PDF_LOCKED } from '@/domain/files';
import { Refusal } from '@/domain/refusal';

// About 200 dots to the inch.
const SCALE = 3;

/** Opens a PDF for reading. Its pages count from 1, and their pictures last until it is closed. */
export async function openPdf(uri, password) {
  const pageCount = await getPageCount(uri, password).catch((error) => {
    throw new Refusal(/PASSWORD/.test(error.code) ? PDF_LOCKED : 'This PDF could not be opened.');
  });
  return {
    pageCount,
    textOf: (number) => extractTextFromPage(uri, number, password),
    pictureOf: async (number) => (await PdfPageImage.generate(uri, number - 1, SCALE)).uri,
    // Android's renderer takes no password, and stops the app on a PDF that needs one.
    hasPictures: !password,
    close: () => PdfPageImage.close(uri),
  };
}
