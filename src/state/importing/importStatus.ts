/** It outlives the page, so an import goes on, and can be undone, after a look at History. */
export type ImportStatus =
  | { readonly stage: 'idle' }
  | { readonly stage: 'importing'; readonly share: number; readonly cancel: () => void }
  | {
      readonly stage: 'imported';
      readonly recordCount: number;
      readonly undo: () => Promise<void>;
    }
  | { readonly stage: 'undoing'; readonly share: number }
  | { readonly stage: 'undone'; readonly isWhole: boolean };

export const IDLE: ImportStatus = { stage: 'idle' };
