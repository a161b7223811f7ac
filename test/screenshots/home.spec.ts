import { captureScreen, getButton, openPreviewAs, test } from '#test/support/browser/fixtures.ts';

test('Home', async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await captureScreen(page, 'home');
});

test('Suggestion', async ({ page }) => {
  await openPreviewAs(page, 'rider');
  const basisLink = getButton(page, /fitness \d+, fatigue/);
  await basisLink.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'home-suggestion');

  await basisLink.click();
  await captureScreen(page, 'home-suggestion-basis');
});
