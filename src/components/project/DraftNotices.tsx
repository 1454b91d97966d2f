import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { NoticeCard } from '@/components/common/NoticeCard';
import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useQuery } from '@/hooks/useQuery';
import { describeDraft } from '@/services/drafts/describeDraft';
import { discardForm, listDrafts } from '@/services/drafts/drafts';
import { spacing } from '@/theme/metrics';
import type { Project } from '@/types/project.types';
import type { Draft } from '@/types/sampleForm.types';

interface DraftNoticesProps {
  projects: Project[];
  style?: StyleProp<ViewStyle>;
}

/** Offers the drafts of `projects`, and names the project when there are several. */
export function DraftNotices({ projects, style }: DraftNoticesProps): ReactElement | null {
  const navigation = useNavigation();
  const services = useServices();
  const { askQuestion, runAction } = useDialogs();
  const { data: drafts = [], errorMessage } = useQuery(useCallback(() => listDrafts(services), [services]));

  function openDraft({ projectId, editedSampleUuid }: Draft): void {
    if (editedSampleUuid === null) navigation.navigate('Capture', { projectId, shouldResume: true });
    else navigation.navigate('EditSample', { sampleUuid: editedSampleUuid, shouldResume: true });
  }

  async function confirmDiscard(draft: Draft): Promise<void> {
    const isConfirmed = await askQuestion({
      title: 'Discard this draft?',
      message: `${describeDraft(draft).title} will be removed, with the photos that it added.`,
      answers: [{ value: true, label: 'Discard', variant: 'danger' }],
    });
    if (isConfirmed) await discardForm(services, draft.form);
  }

  if (errorMessage !== null)
    return <Banner severity="error" message={`Drafts could not be read. ${errorMessage}`} />;
  if (!drafts.some((draft) => projects.some(({ id }) => id === draft.projectId))) return null;
  return (
    <View style={[styles.list, style]}>
      {drafts.map((draft) => {
        const project = projects.find(({ id }) => id === draft.projectId);
        if (!project) return null;
        const { title, message } = describeDraft(draft);
        return (
          <NoticeCard
            key={draft.id}
            icon="edit-note"
            title={title}
            message={projects.length > 1 ? `${project.name} · ${message}` : message}
            actions={[
              {
                label: 'Discard',
                onPress: () => runAction('The draft could not be removed', () => confirmDiscard(draft)),
              },
              { label: 'Resume', onPress: () => openDraft(draft) },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
