import type { ReactNode } from 'react';

import { useIsOnline } from '#mobile/lib/hooks/useIsOnline.ts';

import { Notice } from './Notice.tsx';

/** Shown only while the phone is offline. `message` says what needs a connection. */
export function OfflineNotice({ message }: { message: string }): ReactNode {
  return !useIsOnline() && <Notice tone="neutral" icon="cloud-offline-outline" message={message} />;
}
