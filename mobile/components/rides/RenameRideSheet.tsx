import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ride } from '@bunchline/core/contract/rides.ts';
import { Button } from '#mobile/components/ui/Button.tsx';
import { Sheet, type SheetProps } from '#mobile/components/ui/Sheet.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { translateError } from '#mobile/lib/i18n/errorMessages.ts';

import { parseRideTitle, RideTitleField } from './RideTitleField.tsx';
import { useRideLabels } from './useRideLabels.ts';

interface RenameRideSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  ride: Ride;
}

export function RenameRideSheet({ ride, isVisible, onClose }: RenameRideSheetProps): ReactNode {
  const { t } = useTranslation(['rides', 'common']);
  const { rides, reportError } = useAccount();
  const { defaultTitle } = useRideLabels(ride);
  // Kept when the sheet is closed without saving, so that a stray tap loses nothing.
  const [draft, setDraft] = useState<string>();
  const text = draft ?? ride.title ?? '';
  const renaming = useMutation({
    mutationFn: () => rides.renameRide(ride.id, parseRideTitle(text)),
    onSuccess: onClose,
    onError: reportError,
  });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('detail.rename')}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={renaming.isPending}
          onPress={() => renaming.mutate()}
        />
      }
    >
      <RideTitleField
        autoFocus
        value={text}
        placeholder={defaultTitle}
        error={renaming.error ? translateError(renaming.error) : undefined}
        onChangeText={setDraft}
        onSubmitEditing={() => renaming.mutate()}
      />
    </Sheet>
  );
}
