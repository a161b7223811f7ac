import type { AuthSessionAdapter } from '@bunchline/mobile/lib/native/authSession.ts';

const FRAME_STYLE = 'position: fixed; inset: 0; width: 100%; height: 100%; border: 0; z-index: 1';

/** A browser cannot follow the redirect to the app, so a frame returns to a page of the preview. */
export const browserAuthSession: AuthSessionAdapter = {
  requestAuthorization({ authorizationUrl }) {
    const url = new URL(authorizationUrl);
    url.searchParams.set('redirect_uri', `${location.origin}/auth-callback.html`);
    const frame = document.createElement('iframe');
    frame.title = 'Consent page';
    frame.src = url.href;
    frame.style.cssText = FRAME_STYLE;
    document.body.append(frame);

    return new Promise((resolve) => {
      frame.addEventListener('load', () => {
        // The document is null while the frame shows another origin.
        if (frame.contentDocument) {
          resolve(Object.fromEntries(new URL(frame.contentDocument.URL).searchParams));
          frame.remove();
        }
      });
    });
  },
};
