import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Member, ROLES } from '@bunchline/core/contract/teams.ts';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { useScrollProps } from '#mobile/components/layout/useScrollProps.tsx';
import { InviteCard } from '#mobile/components/team/InviteCard.tsx';
import { LeaveTeamButton } from '#mobile/components/team/LeaveTeamButton.tsx';
import { MemberRow } from '#mobile/components/team/MemberRow.tsx';
import { MemberSheet } from '#mobile/components/team/MemberSheet.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { OfflineNotice } from '#mobile/components/ui/OfflineNotice.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { SectionHeader } from '#mobile/components/ui/SectionHeader.tsx';
import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';
import { useMembers, useRefreshTeam, useTeam } from '#mobile/lib/hooks/useTeam.ts';
import { getMemberName } from '#mobile/lib/i18n/memberName.ts';

type TeamScreenProps = StaticScreenProps<{ inviteCode: string } | undefined>;

/** Admins, then coaches, then riders, each by name. */
function compareMembers(first: Member, second: Member): number {
  return (
    ROLES.indexOf(second.role) - ROLES.indexOf(first.role) ||
    getMemberName(first).localeCompare(getMemberName(second))
  );
}

export function TeamScreen({ route }: TeamScreenProps): ReactNode {
  const { t } = useTranslation('team');
  const teamQuery = useTeam();
  const membersQuery = useMembers();
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const scrollProps = useScrollProps({
    isPadded: false,
    onRefresh: useRefreshTeam(),
  });

  const team = teamQuery.data;
  const members = membersQuery.data;
  if (!team || !members) {
    return (
      <Screen header={<Header title={t('title')} />}>
        <QueryFallback query={team ? membersQuery : teamQuery} />
      </Screen>
    );
  }

  return (
    <Screen header={<Header title={team.name} />} isScrollable={false}>
      <FlashList
        {...scrollProps}
        data={[...members].sort(compareMembers)}
        keyExtractor={(member) => member.userId}
        // Otherwise the list scrolls along with a member whose new role reorders it.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <MemberRow member={item} onPress={() => setSelectedUserId(item.userId)} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {route.params?.inviteCode !== undefined && <Notice message={t('alreadyMember')} />}
            <OfflineNotice message={t('offline')} />
            {team.inviteCode === undefined ? (
              <Notice tone="neutral" icon="person-add-outline" message={t('askAdmin')} />
            ) : (
              <InviteCard team={team} inviteCode={team.inviteCode} />
            )}
            <SectionHeader title={t('memberCount', { count: members.length })} />
          </View>
        }
        ListFooterComponent={<LeaveTeamButton teamName={team.name} memberCount={members.length} />}
        ListFooterComponentStyle={styles.footer}
      />
      <MemberSheet
        member={members.find((member) => member.userId === selectedUserId)}
        onClose={() => setSelectedUserId(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  footer: { paddingHorizontal: GUTTER, paddingTop: SPACING.xl },
});
