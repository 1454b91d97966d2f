import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button, type ButtonVariant } from '@/components/common/Button';
import { colors } from '@/theme/colors';

import { Dialog } from './Dialog';

export interface Question<Answer> {
  title: string;
  message: string;
  details?: ReactNode;
  answers: readonly { value: Answer; label: string; variant?: ButtonVariant }[];
  /** Defaults to "Cancel". */
  dismissLabel?: string;
}

interface QuestionDialogProps<Answer> {
  question: Question<Answer>;
  /** Receives null when the dialog is dismissed. */
  onAnswer: (answer: Answer | null) => void;
}

export function QuestionDialog<Answer>({ question, onAnswer }: QuestionDialogProps<Answer>): ReactElement {
  const dismissDialog = (): void => onAnswer(null);
  return (
    <Dialog
      title={question.title}
      onDismiss={dismissDialog}
      actions={
        <>
          {question.answers.map(({ value, label, variant }) => (
            <Button key={label} label={label} variant={variant} onPress={() => onAnswer(value)} />
          ))}
          <Button
            variant={question.answers.length > 0 ? 'text' : 'secondary'}
            label={question.dismissLabel ?? 'Cancel'}
            onPress={dismissDialog}
          />
        </>
      }
    >
      <AppText color={colors.textMuted}>{question.message}</AppText>
      {question.details}
    </Dialog>
  );
}
