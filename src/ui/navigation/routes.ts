import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {ObjectRef, Position} from '../../core/plan/records';

export type Routes = {
  ProjectList: undefined;
  Import: undefined;
  Settings: undefined;
  /** A shared standard, or without an id the open project's. */
  Standard: {standardId?: string};
  // These work on the open project.
  Editor:
    | {
        select?: ObjectRef;
        focus?: Position;
        /** To keep on show while the user puts it right. */
        findingId?: string;
        /** To open in this one's place, if the user gives up a half-drawn shape. */
        nextProjectId?: string;
      }
    | undefined;
  Objects: undefined;
  Evacuation: undefined;
  Findings: undefined;
  HeatMap: undefined;
  Scenarios: undefined;
  Compare: {scenarioIds: string[]};
  Results: undefined;
  Export: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's own
    interface RootParamList extends Routes {}
  }
}
