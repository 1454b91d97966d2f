import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { QueryFallbackScreen } from '@/components/common/QueryFallback';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { QuestionDialog } from '@/components/modals/QuestionDialog';
import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useQuery } from '@/hooks/useQuery';
import { describeDraft } from '@/services/drafts/describeDraft';
import { discardForm, getDraftId, loadDraft, resumeDraft } from '@/services/drafts/drafts';
import { requireRecord } from '@/services/storage/requireRecord';
import type { SampleForm } from '@/types/sampleForm.types';

import { SampleFormSequence } from './SampleFormSequence';

interface SampleFormLoaderProps {
  title: string;
  /** Must be memoised. */
  createForm: () => Promise<SampleForm>;
  shouldResume?: boolean;
}

/** Opens a form. When it has a draft, the user decides about that first, so that it is never overwritten. */
export function SampleFormLoader({
  title,
  createForm,
  shouldResume = false,
}: SampleFormLoaderProps): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const { runAction } = useDialogs();
  const [choice, setChoice] = useState<'resume' | 'discard' | null>(shouldResume ? 'resume' : null);
  const loadForm = useCallback(async () => {
    const newForm = await createForm();
    const project = await requireRecord(services, 'projects', newForm.projectId);
    return { newForm, project, draft: await loadDraft(services, getDraftId(newForm)) };
  }, [createForm, services]);
  const query = useQuery(loadForm, { isLive: false });

  if (!query.data) return <QueryFallbackScreen title={title} query={query} />;
  const { newForm, project, draft } = query.data;
  const subtitle = newForm.mode === 'capture' ? project.name : newForm.texts.sampleId;

  if (!draft || choice !== null) {
    const initialForm = draft && choice === 'resume' ? resumeDraft(draft) : newForm;
    return <SampleFormSequence title={title} subtitle={subtitle} initialForm={initialForm} />;
  }

  const applyAnswer = async (answer: 'resume' | 'discard' | null): Promise<void> => {
    if (answer === null) return navigation.goBack();
    if (answer === 'discard') await discardForm(services, draft.form);
    setChoice(answer);
  };
  return (
    <Screen>
      <ScreenHeader exit="close" title={title} subtitle={subtitle} />
      <QuestionDialog
        question={{
          ...describeDraft(draft),
          answers: [
            { value: 'resume', label: 'Resume' },
            { value: 'discard', label: 'Discard', variant: 'danger' },
          ] as const,
        }}
        onAnswer={(answer) => runAction('The draft could not be removed', () => applyAnswer(answer))}
      />
    </Screen>
  );
}
