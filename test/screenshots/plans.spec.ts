import { captureScreen, scrollToCenter, scrollToHeading } from '#test/support/browser/capture.ts';
import { closeSheet, getButton, openPreviewAs, test } from '#test/support/browser/fixtures.ts';

const TODAY_WORKOUT = /^VO2 max 5 × 4/;

test("A rider's plan", async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await getButton(page, /^This week/).click();
  await captureScreen(page, 'Plan');

  await getButton(page, 'Export week').click();
  await captureScreen(page, 'Plan', 'export');
  await closeSheet(page);
  await getButton(page, 'Next week').click();
  await getButton(page, 'Next week').click();
  await captureScreen(page, 'Plan', 'empty');
  await getButton(page, 'Previous week').click();
  await getButton(page, 'Previous week').click();

  await getButton(page, TODAY_WORKOUT).click();
  await captureScreen(page, 'Workout');
  await scrollToHeading(page, 'Segments');
  await captureScreen(page, 'Workout', 'segments');

  await getButton(page, 'Export workout').click();
  await captureScreen(page, 'Workout', 'export');
});

test("A coach's grid, library and editor", async ({ page }) => {
  await openPreviewAs(page, 'coach');
  await scrollToCenter(getButton(page, /^Team plans/));
  await captureScreen(page, 'Home', 'coach');
  await getButton(page, /^Team plans/).click();
  await captureScreen(page, 'TeamPlans');
  await getButton(page, /^Plan of Jonas/).hover();
  await page.mouse.wheel(0, 500);
  await captureScreen(page, 'TeamPlans', 'scrolled');

  await getButton(page, 'Workout library').click();
  await captureScreen(page, 'WorkoutLibrary');
  await getButton(page, /^Over-unders/).click();
  await captureScreen(page, 'EditLibraryWorkout');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Next week').click();
  await getButton(page, 'Copy last week').click();
  await captureScreen(page, 'CopyWeek');
  await getButton(page, 'Back').click();
  await getButton(page, 'Previous week').click();

  await getButton(page, /^Plan of Jonas/).click();
  await captureScreen(page, 'PlanEditor');
  await getButton(page, 'More options').click();
  await captureScreen(page, 'PlanEditor', 'menu');
  await closeSheet(page);
  await getButton(page, 'Add workout on Monday').click();
  await captureScreen(page, 'PlanEditor', 'picker');
  await closeSheet(page);
  await getButton(page, 'Assign').click();
  await captureScreen(page, 'AssignWeek');
  await getButton(page, 'Back').click();

  await getButton(page, /^Recovery spin/).click();
  await captureScreen(page, 'PlanEditor', 'workout');
  await getButton(page, 'Edit').click();
  await getButton(page, 'Add intervals').click();
  await getButton(page, 'Options for Effort').click();
  await captureScreen(page, 'EditPlannedWorkout');
  await getButton(page, /^Z4 Effort/).click();
  await captureScreen(page, 'EditPlannedWorkout', 'segment');
});
