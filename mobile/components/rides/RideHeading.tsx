import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UploadStatus } from '#mobile/components/strava/UploadStatus.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { NameHeading } from '#mobile/components/ui/NameHeading.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import type { LocalRide } from '#mobile/lib/services/rides/localRides.ts';

import { RenameRideSheet } from './RenameRideSheet.tsx';
import { RideSyncNotice } from './RideSyncNotice.tsx';
import { useRideLabels } from './useRideLabels.ts';

/** A saved ride's editable title, start, sync state and Strava upload. */
export function RideHeading({ ride }: { ride: LocalRide }): ReactNode {
  const { t } = useTranslation('rides');
  const { defaultTitle, startLabel } = useRideLabels(ride);
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <View style={styles.row}>
        <View style={styles.titles}>
          <NameHeading name={ride.title ?? defaultTitle} />
          <Text variant="bodySmall" color="onSurfaceTertiary">
            {ride.source === 'imported'
              ? t('detail.importedStart', { start: startLabel })
              : startLabel}
          </Text>
        </View>
        <IconButton
          icon="create-outline"
          variant="plain"
          label={t('detail.rename')}
          onPress={() => setIsRenaming(true)}
        />
      </View>
      <RideSyncNotice ride={ride} />
      {ride.syncState === 'synced' && <UploadStatus ride={ride} />}
      <RenameRideSheet ride={ride} isVisible={isRenaming} onClose={() => setIsRenaming(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
});
