import type { Page } from '@playwright/test';

/** The server gets no views, so the seed has the same unread messages for every project. */
export function blockMessageViews(page: Page) {
  return page.routeWebSocket(/socket\.io/, (client) => {
    const server = client.connectToServer();
    client.onMessage((frame) => frame.includes('"view:add"') || server.send(frame));
  });
}
