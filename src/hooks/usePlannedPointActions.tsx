import { useNavigation } from '@react-navigation/native';

import { SkipPointDialog } from '@/components/plan/SkipPointDialog';
import { useServices } from '@/contexts/ServicesContext';
import { setSkipReason } from '@/services/plan/plannedPoints';

import { useDialogs } from './useDialogs';

interface PointReference {
  id: string;
  pointId: string;
}

type PointActions = Record<'samplePoint' | 'skipPoint' | 'unskipPoint', (point: PointReference) => void>;

export function usePlannedPointActions(projectId: string): PointActions {
  const navigation = useNavigation();
  const services = useServices();
  const { runAction, showDialog } = useDialogs();
  return {
    samplePoint: ({ pointId }) => navigation.navigate('Capture', { projectId, plannedId: pointId }),
    skipPoint: ({ id, pointId }) =>
      showDialog((close) => <SkipPointDialog pointUuid={id} pointId={pointId} onClose={close} />),
    unskipPoint: ({ id }) =>
      runAction('The point could not be changed', () => setSkipReason(services, id, null)),
  };
}
