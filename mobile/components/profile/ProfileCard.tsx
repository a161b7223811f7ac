import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RolePill } from '#mobile/components/team/RolePill.tsx';
import { Avatar } from '#mobile/components/ui/Avatar.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Divider } from '#mobile/components/ui/Divider.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { Stat } from '#mobile/components/ui/Stat.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useMembership } from '#mobile/lib/hooks/useMembership.ts';

export function ProfileCard({ onEdit }: { onEdit: () => void }): ReactNode {
  const { t } = useTranslation('settings');
  const { displayName, ftpW, weightKg } = useCurrentUser();
  const { role } = useMembership();
  const { formatNumber, formatPower, formatWeight } = useFormatters();
  const wattsPerKg = ftpW !== null && weightKg !== null ? ftpW / weightKg : null;

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={displayName ?? ''} size="lg" />
        <View style={styles.name}>
          <Text variant="headline">{displayName}</Text>
          <RolePill role={role} />
        </View>
        <IconButton icon="pencil" label={t('profile.edit')} onPress={onEdit} />
      </View>
      <Divider />
      <View style={styles.stats}>
        <Stat label={t('fields.ftpW')} {...formatPower(ftpW)} />
        <Stat label={t('fields.weightKg')} {...formatWeight(weightKg)} />
        <Stat label={t('profile.powerToWeight')} value={formatNumber(wattsPerKg, 2)} />
      </View>
      {ftpW === null && (
        <Notice
          message={t('profile.addFtp')}
          action={{ label: t('profile.addFtpAction'), onPress: onEdit }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  name: { flex: 1, gap: SPACING.xs },
});
