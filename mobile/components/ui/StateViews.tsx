import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Tone } from '#mobile/constants/theme.ts';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { IconAvatar } from './Avatar.tsx';
import { Button, type ButtonAction } from './Button.tsx';
import type { IconName } from './Icon.tsx';
import { Text } from './Text.tsx';

const MAX_TEXT_WIDTH = 300;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  tone?: Tone;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  tone,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <IconAvatar icon={icon} tone={tone} size="lg" />
      <View style={styles.texts}>
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="bodySmall" color="onSurfaceVariant" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </View>
  );
}

export function LoadingState({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('states.loading')} size="large" color={colors.primary} />
      {message !== undefined && (
        <Text variant="bodySmall" color="onSurfaceVariant" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title ?? t('states.errorTitle')}
      message={message ?? t('states.errorMessage')}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

export function OfflineState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={t('states.offlineTitle')}
      message={t('states.offlineMessage')}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  texts: { gap: SPACING.xs, maxWidth: MAX_TEXT_WIDTH },
  action: { paddingHorizontal: SPACING.xl },
});
