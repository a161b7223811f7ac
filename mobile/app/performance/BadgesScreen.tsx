import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserBadge } from '@bunchline/core/contract/scoring.ts';
import { hasRole } from '@bunchline/core/contract/teams.ts';
import { BADGE_RULES } from '@bunchline/core/scoring/badges.ts';
import { BadgeGrid } from '#mobile/components/badges/BadgeGrid.tsx';
import { LevelSummary } from '#mobile/components/badges/LevelSummary.tsx';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { SectionHeader } from '#mobile/components/ui/SectionHeader.tsx';
import { useMemberNames } from '#mobile/lib/hooks/useMemberNames.ts';
import { useMembership } from '#mobile/lib/hooks/useMembership.ts';
import { useUserBadges } from '#mobile/lib/hooks/useScoring.ts';

type BadgesScreenProps = StaticScreenProps<{ userId: string } | undefined>;

function getProgressFraction({ code, progress = 0 }: UserBadge): number {
  return progress / BADGE_RULES[code].target;
}

/** The earned badges, then the locked ones, nearest first. */
function BadgeSections({ badges }: { badges: UserBadge[] }): ReactNode {
  const { t } = useTranslation('scoring', { keyPrefix: 'badges' });
  const earnedBadges = badges.filter(({ earnedAt }) => earnedAt !== null);
  const lockedBadges = badges
    .filter(({ earnedAt }) => earnedAt === null)
    .sort((first, second) => getProgressFraction(second) - getProgressFraction(first));
  return (
    <>
      {earnedBadges.length > 0 && (
        <>
          <SectionHeader
            title={t('earned', { earnedCount: earnedBadges.length, badgeCount: badges.length })}
          />
          <BadgeGrid badges={earnedBadges} />
        </>
      )}
      {lockedBadges.length > 0 && (
        <>
          <SectionHeader title={t('stillToEarn')} />
          <BadgeGrid badges={lockedBadges} />
        </>
      )}
    </>
  );
}

/** The level and badges of the user or of the teammate `userId`. */
export function BadgesScreen({ route }: BadgesScreenProps): ReactNode {
  const { t } = useTranslation(['scoring', 'performance']);
  const navigation = useNavigation();
  const getName = useMemberNames();
  const membership = useMembership();
  const userId = route.params?.userId ?? membership.userId;
  const isOwn = userId === membership.userId;
  const query = useUserBadges(userId);

  return (
    <Screen
      header={<Header title={isOwn ? t('badges.title') : getName(userId)} />}
      onRefresh={query.refetch}
    >
      {query.data && (
        <Card>
          <LevelSummary points={query.data.points} />
        </Card>
      )}
      {!isOwn && hasRole(membership.role, 'coach') && (
        <ListGroup>
          <ListRow
            icon="pulse-outline"
            title={t('performance:title')}
            subtitle={t('performance:rider.description')}
            onPress={() => navigation.navigate('Performance', { userId })}
          />
        </ListGroup>
      )}
      {query.data ? <BadgeSections badges={query.data.items} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
