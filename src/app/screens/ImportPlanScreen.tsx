import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation.types';

export function ImportPlanScreen(_props: RootScreenProps<'ImportPlan'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Import points" exit="close" />
    </Screen>
  );
}
