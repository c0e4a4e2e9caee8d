import { printToFileAsync } from 'expo-print';
import type { PageFormat, Printer } from '@/src/shared/services/transferServices';

/** On iOS the call never settles if the web view's process dies. */
const PRINT_TIMEOUT_MS = 120_000;

async function printToPdf(html: string, { width, height, margin = 0 }: PageFormat): Promise<string> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`Printing exceeded ${PRINT_TIMEOUT_MS} ms`)), PRINT_TIMEOUT_MS);
  });
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  try {
    // Without `textZoom`, Android applies the phone's text size to the page.
    const printing = printToFileAsync({ html, width, height, margins, textZoom: 100 });
    return (await Promise.race([printing, timeout])).uri;
  } finally {
    clearTimeout(timer);
  }
}

export const devicePrinter: Printer = { printToPdf };
