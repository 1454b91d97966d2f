import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { describePlanProgress } from '@/services/plan/plannedPoints';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { ProjectOverview } from '@/types/project.types';
import { formatDay } from '@/utils/displayTime';
import { formatCount } from '@/utils/text';

import { ProjectPlot } from './ProjectPlot';

interface ProjectCardProps {
  project: ProjectOverview;
  onPress: () => void;
  onMenuPress: () => void;
}

export function ProjectCard({ project, onPress, onMenuPress }: ProjectCardProps): ReactElement {
  const planProgress = describePlanProgress(project);
  return (
    <Card tone="onPrimary" style={styles.card}>
      <Touchable onPress={onPress} style={styles.body}>
        <ProjectPlot points={project.plotPoints} />
        <View style={styles.labels}>
          <AppText variant="heading" color={colors.textOnPrimary} numberOfLines={2}>
            {project.name}
          </AppText>
          {project.site !== null && (
            <AppText variant="secondary" color={colors.divider} numberOfLines={1}>
              {project.site}
            </AppText>
          )}
          <AppText variant="secondary" color={colors.textOnPrimaryMuted}>
            {formatCount(project.sampleCount, 'sample')} · {formatDay(project.updatedAt)}
          </AppText>
          {planProgress !== null && (
            <AppText variant="secondary" color={colors.highlight}>
              {planProgress}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="more-vert"
        label={`Options for ${project.name}`}
        color={colors.textOnPrimary}
        onPress={onMenuPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: 0, gap: 0 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: 0,
  },
  labels: { flex: 1, gap: 2 },
});
