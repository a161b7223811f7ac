import { formatInviteCode, getInvitePath } from '@bunchline/core/contract/invites.ts';
import { APP_URL_PREFIX } from '@bunchline/core/contract/links.ts';

/**
 * The page behind a shared invite, needed because messengers do not link custom URL schemes.
 * `inviteCode` is not escaped: it must have passed the contract's schema, which allows A-Z and 0-9.
 */
export function renderInvitePage(inviteCode: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>Join your team on Bunchline</title>
    <style>
      body { display: grid; place-items: center; min-height: 100vh; margin: 0;
        background: #8A0C69; color: #FFFFFF; font: 16px/1.5 system-ui, sans-serif; }
      main { max-width: 22rem; padding: 24px; text-align: center; }
      h1 { line-height: 1.2; }
      a { display: block; margin: 32px 0; padding: 16px; border-radius: 12px;
        background: #D9F83B; color: #0B090D; font-weight: 600; text-decoration: none; }
      strong { font-size: 32px; letter-spacing: 2px; user-select: all; }
    </style>
  </head>
  <body>
    <main>
      <h1>Join your team on Bunchline</h1>
      <a href="${APP_URL_PREFIX}${getInvitePath(inviteCode)}">Open in Bunchline</a>
      <p>No app yet? Install Bunchline, sign in, choose “Join a team” and enter this code.</p>
      <strong>${formatInviteCode(inviteCode)}</strong>
    </main>
  </body>
</html>`;
}
