import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Member } from '@bunchline/core/contract/teams.ts';
import { Avatar } from '#mobile/components/ui/Avatar.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { PODIUM_COLORS } from '#mobile/constants/dataColors.ts';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';
import { getMemberName } from '#mobile/lib/i18n/memberName.ts';

const RANK_DIAMETER = 28;

interface LeaderboardRowProps {
  member: Pick<Member, 'userId' | 'displayName'>;
  /** Null for a member without a result. */
  rank: number | null;
  /** The figure that the board is ranked by. */
  value: string;
  unit?: string;
  details: string;
}

function RankDisc({ rank }: Pick<LeaderboardRowProps, 'rank'>): ReactNode {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const podiumColor = rank === null ? undefined : PODIUM_COLORS[rank - 1];
  return (
    <View style={[styles.rank, { backgroundColor: podiumColor }]}>
      <Text
        variant="label"
        color={podiumColor ? 'onAccent' : 'onSurfaceVariant'}
        allowFontScaling={false}
        isTabular
      >
        {formatNumber(rank)}
      </Text>
    </View>
  );
}

/** One member on a leaderboard. It opens their level and badges. */
export function LeaderboardRow({
  member,
  rank,
  value,
  unit,
  details,
}: LeaderboardRowProps): ReactNode {
  const { t } = useTranslation('scoring');
  const styles = useStyles();
  const navigation = useNavigation();
  const isOwn = useAccount().userId === member.userId;
  const name = getMemberName(member);
  const title = isOwn ? t('leaderboard.ownName') : name;
  const spokenParts = { rank, name: title, value, unit, details };

  return (
    <Touchable
      aria-label={t(
        rank === null ? 'leaderboard.unrankedRow' : 'leaderboard.rankedRow',
        spokenParts,
      )}
      feedback="highlight"
      onPress={() => navigation.navigate('Badges', { userId: member.userId })}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <RankDisc rank={rank} />
      <Avatar name={name} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <Text variant={isOwn ? 'bodyStrong' : 'body'} numberOfLines={1} style={styles.name}>
            {title}
          </Text>
          <Text variant="figureSmall" color={isOwn ? 'primary' : 'onSurface'}>
            {value}
          </Text>
          <Text variant="captionStrong" color="onSurfaceVariant">
            {unit}
          </Text>
        </View>
        <Text variant="caption" color="onSurfaceTertiary">
          {details}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.lg,
  },
  ownRow: { backgroundColor: colors.primaryContainer },
  rank: {
    alignItems: 'center',
    justifyContent: 'center',
    width: RANK_DIAMETER,
    height: RANK_DIAMETER,
    borderRadius: RADII.full,
  },
  body: { flex: 1, padding: SPACING.xxs },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  name: { flex: 1 },
}));
