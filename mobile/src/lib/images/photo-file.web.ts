import type { Photo } from './photo';

export async function photoBytes(photo: Photo): Promise<number> {
  return (await photoFormPart(photo)).size;
}

export async function photoFormPart({ uri }: Photo): Promise<Blob> {
  return (await fetch(uri)).blob();
}
