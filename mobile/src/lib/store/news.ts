/** A result of syncing that the user should hear of. */
export interface SyncNews {
  tone: 'success' | 'warning' | 'error';
  text: string;
}

export const NEWS = {
  synced: (): SyncNews => ({ tone: 'success', text: 'All changes synced' }),
  copied: (name: string, copy: string): SyncNews => ({
    tone: 'warning',
    text: `“${name}” was changed elsewhere. Yours is saved as “${copy}”.`,
  }),
  notDeleted: (name: string): SyncNews => ({
    tone: 'warning',
    text: `“${name}” was not deleted, because it has been edited elsewhere.`,
  }),
  refused: (name: string, cause: string): SyncNews => ({
    tone: 'error',
    text: `“${name}” could not be synced. ${cause}`,
  }),
};
