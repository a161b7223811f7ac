import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { MAX_FONT_SCALE, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

import { useMapPadding } from './PanelOverMap.tsx';

/** Takes the map's area in an indoor ride. */
export function IndoorBanner(): ReactNode {
  const { t } = useTranslation('recording');
  const styles = useStyles();
  const { top, bottom } = useMapPadding();
  return (
    <View style={[styles.banner, { paddingTop: top, paddingBottom: bottom }]}>
      <Icon name="home-outline" size="xl" color="primary" />
      <Text role="heading" variant="title" color="primary">
        {t('mode.indoorTitle')}
      </Text>
      <Text
        variant="bodySmall"
        color="onSurfaceVariant"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      >
        {t('mode.indoorHint')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    backgroundColor: colors.primaryContainer,
  },
}));
