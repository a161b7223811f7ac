import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '#mobile/components/ui/Button.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SIZES } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

interface PageStatusProps {
  hasMore: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}

/** An end of the loaded messages. Every state has the same height, so the list does not shift. */
export function PageStatus({ hasMore, hasFailed, onRetry }: PageStatusProps): ReactNode {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  return (
    <View style={styles.status}>
      {!hasMore && (
        <Text variant="caption" color="onSurfaceTertiary">
          {t('thread.start')}
        </Text>
      )}
      {hasMore && hasFailed && (
        <Button label={t('thread.pageFailed')} variant="text" size="small" onPress={onRetry} />
      )}
      {hasMore && !hasFailed && <ActivityIndicator aria-hidden color={colors.primary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', justifyContent: 'center', minHeight: SIZES.listRow },
});
