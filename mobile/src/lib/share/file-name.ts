import { APP_NAME } from '../brand';

/** A name that every file system and mail program takes. Letters of any script stay. */
export function safeFileName(name: string): string {
  return name.replace(/[^\w ,.\-\u00c0-\u1fff\u3040-\ud7af]+/g, '-').replace(/^[ .-]+/, '') || APP_NAME;
}
