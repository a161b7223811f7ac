import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '#mobile/components/ui/Icon.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useGroupRide } from '#mobile/lib/hooks/useGroupRide.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

import { PrivacyZoneRow } from './PrivacyZoneRow.tsx';
import { SharingRows } from './SharingRows.tsx';

/** The pre-ride panel's offer to share, under the name of the joined event if there is one. */
export function SharingCard(): ReactNode {
  const { t } = useTranslation('groupRide');
  const styles = useStyles();
  const { groupRide } = useAccount();
  const event = useGroupRide((state) => state.event);
  return (
    <ListGroup title={event ? undefined : t('sharing.title')}>
      {event && (
        <View style={styles.event}>
          <Icon name="people" color="primary" />
          <Text role="heading" variant="headline" numberOfLines={2} style={styles.name}>
            {event.name}
          </Text>
          <IconButton
            icon="close"
            label={t('join.leave', { name: event.name })}
            variant="plain"
            onPress={groupRide.leaveEvent}
          />
        </View>
      )}
      <SharingRows />
      <PrivacyZoneRow />
    </ListGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  event: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    backgroundColor: colors.primaryContainer,
  },
  name: { flex: 1 },
}));
