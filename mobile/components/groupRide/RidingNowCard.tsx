import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LiveRider } from '@bunchline/core/contract/livePositions.ts';
import { groupBy } from '@bunchline/core/groupBy.ts';
import { getGroupId, hasSignal } from '@bunchline/core/groupRide/liveRiders.ts';
import { Avatar } from '#mobile/components/ui/Avatar.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { StatusPill } from '#mobile/components/ui/StatusPill.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useLiveRiders } from '#mobile/lib/hooks/useLiveRiders.ts';
import { getRiderName } from '#mobile/lib/services/groupRide/riderName.ts';

import { useGroupDetails } from './useGroupDetails.ts';

const MAX_AVATAR_COUNT = 6;

function GroupCard({ groupId, riders }: { groupId: string; riders: LiveRider[] }): ReactNode {
  const { t } = useTranslation('groupRide');
  const navigation = useNavigation();
  const { name, summary } = useGroupDetails(riders);
  const riderNames = riders.map(getRiderName).sort();
  const hiddenCount = riders.length - MAX_AVATAR_COUNT;
  const isLive = riders.some(hasSignal);
  const status = t(isLive ? 'ridingNow.live' : 'rider.signalLost');

  return (
    <Card
      accessibilityLabel={[name, status, summary, ...riderNames].join(', ')}
      onPress={() => navigation.navigate('LiveGroup', { groupId })}
    >
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="overline" color="primary">
            {t('ridingNow.title')}
          </Text>
          <Text variant="headline" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {summary}
          </Text>
        </View>
        <StatusPill
          label={status}
          tone={isLive ? 'accent' : 'neutral'}
          icon={isLive ? 'radio' : 'cloud-offline-outline'}
        />
      </View>
      <View style={styles.riders}>
        {riderNames.slice(0, MAX_AVATAR_COUNT).map((riderName, index) => (
          <Avatar key={index} name={riderName} size="xs" />
        ))}
        <Text variant="label" color="onSurfaceVariant" numberOfLines={1} style={styles.titles}>
          {riders.length === 1 && riderNames[0]}
          {hiddenCount > 0 && t('ridingNow.more', { count: hiddenCount })}
        </Text>
        <Icon name="chevron-forward" size="sm" color="onSurfaceTertiary" />
      </View>
    </Card>
  );
}

/** Home's card for each group of teammates who are sharing their positions. */
export function RidingNowCard(): ReactNode {
  const { teammates } = useLiveRiders();
  const groups = [...groupBy(teammates, getGroupId)].sort(([a], [b]) => a.localeCompare(b));
  return groups.map(([groupId, riders]) => (
    <GroupCard key={groupId} groupId={groupId} riders={riders} />
  ));
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  titles: { flex: 1 },
  riders: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
