import { useNavigation } from '@react-navigation/native';

/** Returns a function that picks a plan file, reads it and opens its preview. */
export function usePlanImport(projectId: string): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('ImportPlan', { projectId });
}
