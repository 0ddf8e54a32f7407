import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from './file-name';

export interface TextFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  text: string;
}

/** Offers a text file in the system's share sheet, which on Android takes only files. */
export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, safeFileName(name));
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
