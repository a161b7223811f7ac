import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatInviteCode, getInvitePath } from '@bunchline/core/contract/invites.ts';
import type { Team } from '@bunchline/core/contract/teams.ts';
import { Button } from '#mobile/components/ui/Button.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useServices } from '#mobile/lib/hooks/useServices.ts';
import { useRegenerateInviteCode } from '#mobile/lib/hooks/useTeam.ts';

interface InviteCardProps {
  team: Team;
  inviteCode: string;
}

export function InviteCard({ team, inviteCode }: InviteCardProps): ReactNode {
  const { t } = useTranslation('team');
  const { apiUrl, native } = useServices();
  const regenerationMutation = useRegenerateInviteCode();
  const requestConfirmation = useConfirmation();
  const { showToast } = useToast();
  const showError = useErrorToast();
  const code = formatInviteCode(inviteCode);

  function copyCode(): void {
    native.system.copyText(code).then(() => showToast(t('invite.copied')), showError);
  }

  function shareInvite(): void {
    const url = `${apiUrl}/${getInvitePath(inviteCode)}`;
    native.system
      .shareText(t('invite.message', { teamName: team.name, url, code }))
      .catch(showError);
  }

  function confirmRegeneration(): void {
    requestConfirmation({
      title: t('regenerate.title'),
      message: t('regenerate.message'),
      confirmLabel: t('regenerate.confirm'),
      isDestructive: true,
      onConfirm: async () => {
        await regenerationMutation.mutateAsync(team.id);
        showToast(t('regenerate.done'));
      },
    });
  }

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.codeColumn}>
          <Text variant="overline" color="onSurfaceTertiary">
            {t('invite.title')}
          </Text>
          <Text variant="figure" color="primary" selectable style={styles.code}>
            {code}
          </Text>
        </View>
        <IconButton icon="copy-outline" label={t('invite.copy')} onPress={copyCode} />
      </View>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {t('invite.hint')}
      </Text>
      <View style={styles.row}>
        <Button
          label={t('invite.share')}
          icon="share-outline"
          onPress={shareInvite}
          style={styles.button}
        />
        <Button
          label={t('regenerate.action')}
          variant="secondary"
          isLoading={regenerationMutation.isPending}
          onPress={confirmRegeneration}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  codeColumn: { flex: 1, gap: SPACING.xxs },
  code: { letterSpacing: 2 },
  button: { flexGrow: 1 },
});
