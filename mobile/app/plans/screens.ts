import { useIsCoach } from '#mobile/lib/hooks/useIsCoach.ts';

import { AssignWeekScreen } from './AssignWeekScreen.tsx';
import { CopyWeekScreen } from './CopyWeekScreen.tsx';
import { EditLibraryWorkoutScreen } from './EditLibraryWorkoutScreen.tsx';
import { EditPlannedWorkoutScreen } from './EditPlannedWorkoutScreen.tsx';
import { PlanEditorScreen } from './PlanEditorScreen.tsx';
import { PlanScreen } from './PlanScreen.tsx';
import { TeamPlansScreen } from './TeamPlansScreen.tsx';
import { WorkoutLibraryScreen } from './WorkoutLibraryScreen.tsx';
import { WorkoutScreen } from './WorkoutScreen.tsx';

export const planScreens = {
  Plan: { screen: PlanScreen, linking: 'plan' },
  Workout: WorkoutScreen,
  TeamPlans: { if: useIsCoach, screen: TeamPlansScreen },
  PlanEditor: { if: useIsCoach, screen: PlanEditorScreen },
  CopyWeek: { if: useIsCoach, screen: CopyWeekScreen },
  AssignWeek: { if: useIsCoach, screen: AssignWeekScreen },
  EditPlannedWorkout: { if: useIsCoach, screen: EditPlannedWorkoutScreen },
  WorkoutLibrary: { if: useIsCoach, screen: WorkoutLibraryScreen },
  EditLibraryWorkout: { if: useIsCoach, screen: EditLibraryWorkoutScreen },
};
