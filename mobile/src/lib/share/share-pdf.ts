import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAGE } from './card-page';
import { safeFileName } from './file-name';

export const SHARE_PDF_LABEL = 'Share PDF';

export async function sharePdf(name: string, html: string): Promise<void> {
  const { width, height, margin } = PAGE;
  // iOS takes its margins from here, and Android from the page's style. Android would also apply the phone's font size.
  const margins = { left: margin, top: margin, right: margin, bottom: margin };
  const printed = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
  // The printed file has a random name, and the name is what the receiver sees.
  const named = new File(Paths.cache, `${safeFileName(name)}.pdf`);
  await new File(printed.uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}
