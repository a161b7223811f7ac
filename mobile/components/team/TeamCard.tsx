import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '#mobile/components/ui/Avatar.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useMembers, useTeam } from '#mobile/lib/hooks/useTeam.ts';
import { getMemberName } from '#mobile/lib/i18n/memberName.ts';

const MAX_AVATAR_COUNT = 5;

export function TeamCard({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('team');
  const team = useTeam().data;
  const members = useMembers().data;
  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="overline" color="onSurfaceTertiary">
            {t('title')}
          </Text>
          {team && <Text variant="headline">{team.name}</Text>}
        </View>
        <Icon name="chevron-forward" size="sm" color="fieldOutline" />
      </View>
      {members && (
        <View style={styles.row}>
          {members.slice(0, MAX_AVATAR_COUNT).map((member) => (
            <Avatar key={member.userId} name={getMemberName(member)} size="xs" />
          ))}
          <Text variant="bodySmall" color="onSurfaceVariant" style={styles.count}>
            {t('memberCount', { count: members.length })}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  titles: { flex: 1, gap: SPACING.xxs },
  count: { marginLeft: SPACING.xs },
});
