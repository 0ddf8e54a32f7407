import { formatCounted } from '@billetwise/core';
import type { SyncStatus } from './record-store';

export interface SyncReport {
  state: 'synced' | 'pending' | 'offline' | 'attention';
  title: string;
  text: string;
  /** The number on the header's badge. */
  count: number;
}

/** The sync state in words, the most pressing thing first. */
export function describeStatus({ unsent, refused, unreadable, trouble, fetched }: SyncStatus): SyncReport {
  if (refused.length > 0) {
    const text = 'What the server refused stays on this phone until you retry or discard it.';
    return {
      state: 'attention',
      title: `${formatCounted(refused.length, 'change')} refused`,
      text,
      count: refused.length,
    };
  }
  if (unreadable.length > 0) {
    const title = `${formatCounted(unreadable.length, 'item')} could not be read`;
    return { state: 'attention', title, text: 'The rest of your work is not affected.', count: unreadable.length };
  }
  if (trouble?.kind === 'no-room')
    return { state: 'attention', title: 'Storage full', text: trouble.message, count: unsent };
  if (unsent > 0) {
    const text = trouble
      ? `${trouble.message} Your work is saved on this phone and will sync by itself.`
      : 'Saved on this phone, and on its way to your account.';
    return {
      state: trouble ? 'offline' : 'pending',
      title: `${formatCounted(unsent, 'change')} pending`,
      text,
      count: unsent,
    };
  }
  if (trouble) {
    const title = trouble.kind === 'refused' ? 'Server unavailable' : 'Offline';
    return { state: 'offline', title, text: `${trouble.message} You can still calculate and save.`, count: 0 };
  }
  if (!fetched)
    return { state: 'pending', title: 'Fetching your work', text: 'You can calculate and save meanwhile.', count: 0 };
  return {
    state: 'synced',
    title: 'Synced',
    text: 'All that you have saved is in your account, ready on any phone.',
    count: 0,
  };
}
