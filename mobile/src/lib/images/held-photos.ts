import { randomUUID } from 'expo-crypto';
import type { Photo } from './photo';

/** Only addresses, and only until the app closes: a customer's drawing goes into no draft or record. */
const held = new Map<string | undefined, Photo>();

export function holdPhoto(photo: Photo): string {
  const id = randomUUID();
  held.set(id, photo);
  return id;
}

export function heldPhoto(id: string | undefined): Photo | undefined {
  return held.get(id);
}
