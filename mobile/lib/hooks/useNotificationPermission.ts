import { useEffect, useState } from 'react';

import { useServices } from './useServices.ts';

/** Undefined until it is known. It is read again when the user returns from the system's settings. */
export function useNotificationPermission(): boolean | undefined {
  const { native, reportError } = useServices();
  const [hasPermission, setHasPermission] = useState<boolean>();

  useEffect(() => {
    function readPermission(): void {
      native.notifications.hasPermission().then(setHasPermission).catch(reportError);
    }
    readPermission();
    return native.appState.subscribe(readPermission);
  }, [native, reportError]);

  return hasPermission;
}
