import { File } from 'expo-file-system';
import type { Photo } from './photo';

export async function photoBytes({ uri }: Photo): Promise<number> {
  return new File(uri).size;
}

/** React Native's FormData takes a file by its address and streams it, though its type says Blob. */
export async function photoFormPart({ uri, mimeType }: Photo): Promise<Blob> {
  return { uri, type: mimeType, name: mimeType.replace('/', '.') } as unknown as Blob;
}
