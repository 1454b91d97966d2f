import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootStackParamList = {
  Home: undefined;
  ProjectDetail: { projectId: string };
  ProjectOptions: { projectId: string };
  /** `shouldResume` opens the draft without asking. `sourceUuid` is the sample whose position is copied. */
  Capture: { projectId: string; shouldResume?: boolean; sourceUuid?: string; plannedId?: string };
  SampleDetail: { sampleUuid: string };
  EditSample: { sampleUuid: string; shouldResume?: boolean };
  PhotoViewer: { sampleUuid: string; photoIndex: number };
  /** `focus` is a new object for each request, so that the same pin can be focused twice. `isGuided` starts "Go to". */
  Map: { projectId: string; focus?: { pinId: string; isGuided?: boolean } };
  Export: { projectId: string };
  Plan: { projectId: string };
  /** Previews the file that `usePlanImport` has read. */
  ImportPlan: { projectId: string };
  SiteMaps: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way to type useNavigation
    interface RootParamList extends RootStackParamList {}
  }
}
