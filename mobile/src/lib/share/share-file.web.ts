import { safeFileName } from './file-name';
import type { TextFile } from './share-file';

/** A browser reads the address after the click has returned. */
const DOWNLOAD_STARTED_MS = 60_000;

/** A browser downloads the file. */
export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_STARTED_MS);
}
