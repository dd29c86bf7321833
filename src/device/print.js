import { printToFileAsync } from 'expo-print';
import { shareFile } from './share';

const A4_LANDSCAPE = { width: 842, height: 595 };
// iOS takes its margins from here rather than from the page's style.
const margins = { top: 28, right: 28, bottom: 28, left: 28 };

/** Makes a PDF of the page on the device and offers it to be printed, saved or sent. */
export async function printPage({ name, html }) {
  const { uri } = await printToFileAsync({ html, ...A4_LANDSCAPE, margins });
  await shareFile({ name: `${name}.pdf`, mimeType: 'application/pdf', uri });
}
