import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { STRAVA_COLORS } from '#mobile/constants/dataColors.ts';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useConnectStrava } from '#mobile/lib/hooks/useStrava.ts';

const HEIGHT = 48;

/** Strava's brand guidelines set its wording, colours and height. */
export function ConnectButton(): ReactNode {
  const { t } = useTranslation('strava');
  const connecting = useConnectStrava();
  return (
    <Touchable
      aria-label={t('connection.connect')}
      aria-busy={connecting.isPending}
      disabled={connecting.isPending}
      feedback="scale"
      haptic="light"
      onPress={() => connecting.mutate()}
      style={styles.button}
    >
      {connecting.isPending && <ActivityIndicator aria-hidden color={STRAVA_COLORS.content} />}
      <Text variant="figureSmall" align="center" style={styles.label}>
        {t('connection.connect')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
    borderCurve: 'continuous',
    backgroundColor: STRAVA_COLORS.container,
  },
  label: { flexShrink: 1, color: STRAVA_COLORS.content },
});
