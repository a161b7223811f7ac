import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import type { MediaDraft } from '#mobile/lib/services/media/mediaFiles.ts';

import { PermissionSheet } from './PermissionSheet.tsx';

const MAX_PHOTO_COUNT = 10;

interface AttachPhotoButtonProps {
  /** Called for each photo, in the order of selection. */
  onPicked: (draft: MediaDraft) => void;
}

export function AttachPhotoButton({ onPicked }: AttachPhotoButtonProps): ReactNode {
  const { t } = useTranslation('media');
  const { native, media } = useAccount();
  const showError = useErrorToast();
  const [isBusy, setIsBusy] = useState(false);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function attachPhotos(): Promise<void> {
    if (!(await native.photos.requestLibraryPermission())) {
      setIsPermissionDenied(true);
      return;
    }
    for (const uri of await native.photos.pickPhotos(MAX_PHOTO_COUNT)) {
      // One unreadable photo does not hold back the others.
      await media.createImageDraft(uri).then(onPicked).catch(showError);
    }
  }

  function handlePress(): void {
    setIsBusy(true);
    attachPhotos()
      .finally(() => setIsBusy(false))
      .catch(showError);
  }

  return (
    <>
      <IconButton
        icon="image-outline"
        label={t('photo.attach')}
        variant="plain"
        isLoading={isBusy}
        onPress={handlePress}
      />
      <PermissionSheet
        permission="photos"
        isVisible={isPermissionDenied}
        onClose={() => setIsPermissionDenied(false)}
      />
    </>
  );
}
