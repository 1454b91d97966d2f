import { useMemo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { MenuDialog, type MenuItem } from '@/components/modals/MenuDialog';
import { QuestionDialog, type Question } from '@/components/modals/QuestionDialog';
import { useServices } from '@/contexts/ServicesContext';
import type { OverlayStore } from '@/stores/overlayStore';
import { getUserMessage } from '@/utils/errors';

export interface Dialogs {
  /** The element is created once, so it must hold its own state. It is outside the screen's navigation context. */
  showDialog(renderDialog: (close: () => void) => ReactElement): void;
  /** Shows a dialog that ends with a result, or with null when it is dismissed. */
  awaitDialog<Result>(
    renderDialog: (finish: (result: Result | null) => void) => ReactElement,
  ): Promise<Result | null>;
  /** Resolves with null when the user dismisses the question. */
  askQuestion<Answer>(question: Question<Answer>): Promise<Answer | null>;
  showMenu(title: string, items: MenuItem[]): void;
  showMessage(title: string, message: string): void;
  showToast(message: string): void;
  /** Runs `action` from an event handler and shows a rejection in a dialog titled `failureTitle`. */
  runAction(failureTitle: string, action: () => Promise<unknown>): void;
}

function createDialogs(overlayStore: OverlayStore): Dialogs {
  const dialogs: Dialogs = {
    showDialog(renderDialog) {
      Keyboard.dismiss();
      overlayStore.getState().openDialog(renderDialog);
    },
    awaitDialog: (renderDialog) =>
      new Promise((resolve) => {
        dialogs.showDialog((close) =>
          renderDialog((result) => {
            close();
            resolve(result);
          }),
        );
      }),
    askQuestion: (question) =>
      dialogs.awaitDialog((finish) => <QuestionDialog question={question} onAnswer={finish} />),
    showMenu: (title, items) =>
      dialogs.showDialog((close) => <MenuDialog title={title} items={items} onClose={close} />),
    showMessage: (title, message) =>
      void dialogs.askQuestion({ title, message, answers: [], dismissLabel: 'OK' }),
    showToast: (message) => overlayStore.setState({ toast: { message } }),
    runAction(failureTitle, action) {
      action().catch((error: unknown) =>
        dialogs.showMessage(failureTitle, getUserMessage(error, 'Nothing was lost. Try again.')),
      );
    },
  };
  return dialogs;
}

export function useDialogs(): Dialogs {
  const { overlayStore } = useServices();
  return useMemo(() => createDialogs(overlayStore), [overlayStore]);
}
