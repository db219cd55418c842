import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareDocument } from './documents';
import type { PrintPdf } from './print.types';

export const printPdf: PrintPdf = async ({ name, html, paper: { width, height, margin } }) => {
  const { uri } = await printToFileAsync({
    html,
    width,
    height,
    // iOS takes its margins from here, and Android from the page's style.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise print at the system's text size.
    textZoom: 100,
  });
  const printed = new File(uri);
  try {
    const bytes = await printed.bytes();
    await shareDocument({
      name: `${name}.pdf`,
      mime: 'application/pdf',
      write: (append) => append(bytes),
    });
  } finally {
    printed.delete();
  }
};
