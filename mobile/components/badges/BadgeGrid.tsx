import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UserBadge } from '@bunchline/core/contract/scoring.ts';
import type { BadgeCode } from '@bunchline/core/scoring/badges.ts';
import { Sheet } from '#mobile/components/ui/Sheet.tsx';
import { StatusPill } from '#mobile/components/ui/StatusPill.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';

import { BadgeMedal } from './BadgeMedal.tsx';
import { useBadgeLabels } from './useBadgeLabels.ts';

function BadgeTile({ badge, onPress }: { badge: UserBadge; onPress: () => void }): ReactNode {
  const { t } = useTranslation('scoring', { keyPrefix: 'badges' });
  const { name, formatStatus } = useBadgeLabels(badge.code);
  const isLocked = badge.earnedAt === null;
  const status = formatStatus(badge);
  return (
    <Touchable
      aria-label={t(isLocked ? 'lockedTile' : 'earnedTile', { name, status })}
      onPress={onPress}
      style={styles.tile}
    >
      <BadgeMedal code={badge.code} progress={badge.progress} isLocked={isLocked} size="medium" />
      <Text
        variant="label"
        color={isLocked ? 'onSurfaceVariant' : 'onSurface'}
        align="center"
        style={styles.name}
      >
        {name}
      </Text>
      <Text variant="caption" color="onSurfaceTertiary" align="center">
        {status}
      </Text>
    </Touchable>
  );
}

function BadgeDetails({ badge }: { badge: UserBadge }): ReactNode {
  const { t } = useTranslation('scoring', { keyPrefix: 'badges' });
  const { rule, formatStatus } = useBadgeLabels(badge.code);
  const isLocked = badge.earnedAt === null;
  const status = formatStatus(badge);
  return (
    <View style={styles.details}>
      <BadgeMedal code={badge.code} progress={badge.progress} isLocked={isLocked} size="large" />
      <Text align="center">{rule}</Text>
      {isLocked ? (
        <StatusPill icon="lock-closed" label={status} />
      ) : (
        <StatusPill icon="checkmark" tone="success" label={t('earnedOn', { date: status })} />
      )}
    </View>
  );
}

/** Three columns of medals, each opening a sheet with its rule. */
export function BadgeGrid({ badges }: { badges: UserBadge[] }): ReactNode {
  const { t } = useTranslation('scoring', { keyPrefix: 'badges' });
  const [selectedCode, setSelectedCode] = useState<BadgeCode | null>(null);
  const selectedBadge = badges.find(({ code }) => code === selectedCode);
  return (
    <View style={styles.grid}>
      {badges.map((badge) => (
        <BadgeTile key={badge.code} badge={badge} onPress={() => setSelectedCode(badge.code)} />
      ))}
      <Sheet
        isVisible={selectedBadge !== undefined}
        title={selectedBadge && t(`names.${selectedBadge.code}`)}
        onClose={() => setSelectedCode(null)}
      >
        {selectedBadge && <BadgeDetails badge={selectedBadge} />}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  tile: { alignItems: 'center', width: '33.3%', padding: SPACING.xxs, borderRadius: RADII.md },
  name: { marginTop: SPACING.sm },
  details: { alignItems: 'center', gap: SPACING.lg, paddingBottom: SPACING.lg },
});
