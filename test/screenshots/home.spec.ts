import { captureScreen, scrollToCenter, scrollToHeading } from '#test/support/browser/capture.ts';
import { closeSheet, getButton, openPreviewAs, test } from '#test/support/browser/fixtures.ts';

test('Home', async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await getButton(page, /^Club run, Live/).waitFor();
  await page.getByRole('tab', { name: 'Chat' }).getByText(/\d/).waitFor();
  await captureScreen(page, 'Home');

  await scrollToHeading(page, 'Coming up');
  await captureScreen(page, 'Home', 'events');

  const basisLink = getButton(page, /fitness \d+, fatigue/);
  await scrollToCenter(basisLink);
  await captureScreen(page, 'Home', 'suggestion');
  await basisLink.click();
  await captureScreen(page, 'Home', 'suggestion-basis');
  await closeSheet(page);

  await scrollToHeading(page, 'Recent rides');
  await captureScreen(page, 'Home', 'end');
});
