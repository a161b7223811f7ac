import type { Locator } from '@playwright/test';

import {
  captureScreen,
  getButton,
  openPreviewAs,
  openTab,
  test,
} from '#test/support/browser/fixtures.ts';
import { blockMessageViews } from '#test/support/browser/messageViews.ts';

const scrollToCenter = (locator: Locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));

test("A rider's events and answers", async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await scrollToCenter(page.getByRole('heading', { name: 'Your events' }));
  await captureScreen(page, 'rsvp-home');

  await getButton(page, /^This week/).click();
  await scrollToCenter(getButton(page, /Club run/));
  await captureScreen(page, 'rsvp-week');
  await getButton(page, 'Next week').click();
  await scrollToCenter(getButton(page, /Ridgeway Road Race/));
  await captureScreen(page, 'rsvp-week-without-plan');

  await getButton(page, /Ridgeway Road Race/).click();
  await captureScreen(page, 'rsvp-event');
  await getButton(page, /^See answers/).click();
  await captureScreen(page, 'rsvp-answers');
});

test('A hard day before a race', async ({ page }) => {
  await openPreviewAs(page, 'coach');
  await getButton(page, /^Team plans/).click();
  await getButton(page, 'Next week').click();
  await captureScreen(page, 'rsvp-grid');

  await getButton(page, /^Plan of Chloé/).click();
  await scrollToCenter(getButton(page, 'Add workout on Sunday'));
  await captureScreen(page, 'rsvp-editor');
});

test('Cards in chat', async ({ page, context }) => {
  await blockMessageViews(page);
  await openPreviewAs(page, 'rider');
  await openTab(page, 'Chat');
  await getButton(page, /^Ridgeway Wheelers, /).click();
  await scrollToCenter(getButton(page, /Club run.*Market Square/));
  await captureScreen(page, 'cards-event');
  await getButton(page, 'Back').click();
  await getButton(page, /^Tomás Ferreira, /).click();
  await scrollToCenter(page.getByLabel(/^Avg power/));
  await captureScreen(page, 'cards-ride');
  await getButton(page, 'Back').click();

  await getButton(page, /^Alps trip, /).click();
  await captureScreen(page, 'cards-route');
  await getButton(page, /Three cols and a café/).click();
  await getButton(page, /Share to a chat/).click();
  await page.getByRole('radio', { name: 'Tomás Ferreira' }).click();
  await captureScreen(page, 'cards-share');

  // Offline, so that the seeded chat stays as it is.
  await context.setOffline(true);
  await getButton(page, 'Send to Tomás Ferreira').click();
  await page.getByLabel(/, Sending$/).waitFor();
  await captureScreen(page, 'cards-unsent');
});
