import { captureScreen, getButton, openPreviewAs, test } from '#test/support/browser/fixtures.ts';

test('sensor pairing', async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await page.goto(`${process.env.PREVIEW_URL}/#sensors`);
  await getButton(page, /^Connect Power/).waitFor();
  await captureScreen(page, 'sensors-scan');

  for (const name of [/^Connect Power/, /^Connect Chest/, /^Connect Speed/]) {
    await getButton(page, name).click();
  }
  await getButton(page, /Speed cadence.*rpm/).waitFor();
  await captureScreen(page, 'sensors-paired');

  await getButton(page, /Wheel circumference/).click();
  await getButton(page, 'Save').waitFor();
  await captureScreen(page, 'sensors-wheel');
});
