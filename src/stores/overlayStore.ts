import type { ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand';

interface OverlayState {
  /** The last one is on top. */
  dialogs: { id: number; element: ReactElement }[];
  toast: { message: string } | null;
  /** Returns the function that closes the dialog. */
  openDialog: (renderDialog: (close: () => void) => ReactElement) => () => void;
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  let lastDialogId = 0;
  return createStore<OverlayState>((set) => ({
    dialogs: [],
    toast: null,
    openDialog(renderDialog) {
      const id = ++lastDialogId;
      const closeDialog = (): void =>
        set(({ dialogs }) => ({ dialogs: dialogs.filter((dialog) => dialog.id !== id) }));
      set(({ dialogs }) => ({ dialogs: [...dialogs, { id, element: renderDialog(closeDialog) }] }));
      return closeDialog;
    },
  }));
}
