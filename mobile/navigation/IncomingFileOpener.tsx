import { StackActions, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import type { LocalFile } from '#mobile/lib/native/files.ts';

const RIDE_FILE_NAME_PATTERN = /\.(fit|tcx|gz|zip)$/i;

/** The rider decides for GPX, and for the Android URIs that have no file extension. */
function createImportAction(file: LocalFile): NavigationAction {
  return RIDE_FILE_NAME_PATTERN.test(file.name)
    ? StackActions.push('RideImport', { file })
    : StackActions.push('RouteImport', { file, mayBeRide: true });
}

interface IncomingFileOpenerProps {
  dispatchAction: (action: NavigationAction) => void;
}

/** Opens the import screen for a file that another app has passed to this one. */
export function IncomingFileOpener({ dispatchAction }: IncomingFileOpenerProps): ReactNode {
  const { files, links } = useAccount();
  const showError = useErrorToast();
  const url = useStore(links, (state) => state.pendingFileUrl);

  const openFile = useEffectEvent((fileUrl: string) => {
    links.setState({ pendingFileUrl: null });
    files.receiveFile(fileUrl).then(createImportAction).then(dispatchAction).catch(showError);
  });
  useEffect(() => {
    if (url !== null) {
      openFile(url);
    }
  }, [url]);

  return null;
}
