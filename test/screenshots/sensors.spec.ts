import { captureScreen } from '#test/support/browser/capture.ts';
import { getButton, openLink, openPreviewAs, test } from '#test/support/browser/fixtures.ts';

test('sensor pairing', async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await openLink(page, 'sensors');
  await getButton(page, /^Connect Power/).waitFor();
  await captureScreen(page, 'SensorPairing');

  for (const name of [/^Connect Power/, /^Connect Chest/, /^Connect Speed/]) {
    await getButton(page, name).click();
  }
  await getButton(page, /Speed cadence.*rpm/).waitFor();
  await captureScreen(page, 'SensorPairing', 'paired');

  await getButton(page, /Wheel circumference/).click();
  await getButton(page, 'Save').waitFor();
  await captureScreen(page, 'SensorPairing', 'wheel');
});
