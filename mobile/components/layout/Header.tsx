import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { GUTTER, IS_ANDROID, MAX_FONT_SCALE, SIZES, SPACING } from '#mobile/constants/tokens.ts';

interface ActionsProps {
  /** `IconButton`s, or one small `Button`. */
  actions?: ReactNode;
}

interface TitleProps {
  title?: string;
  subtitle?: string;
}

function BackButton({ variant }: { variant: 'neutral' | 'glass' }): ReactNode {
  const { t } = useTranslation();
  // Not useNavigation, which throws on a screen outside the navigator.
  const navigation = use(NavigationContext);
  if (!navigation?.canGoBack()) {
    return null;
  }
  return (
    <IconButton
      icon={IS_ANDROID ? 'arrow-back' : 'chevron-back'}
      label={t('actions.back')}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}

/** The header of a pushed screen: back button, centred title and actions. */
export function Header({ title, subtitle, actions }: TitleProps & ActionsProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [actionsWidth, setActionsWidth] = useState(0);
  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>
      {/* As wide as the actions, which centres the title. A long title takes that space back. */}
      <View style={[styles.leading, { width: actionsWidth }]}>
        <BackButton variant="neutral" />
      </View>
      <View style={styles.centeredTitles}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="headline"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="onSurfaceTertiary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View
        onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}
        style={styles.actions}
      >
        {actions}
      </View>
    </View>
  );
}

/** The header of a tab's root screen. */
export function LargeHeader({ title, subtitle, actions }: TitleProps & ActionsProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, styles.largeBar, { marginTop: insets.top }]}>
      <View style={styles.largeTitles}>
        {subtitle !== undefined && (
          <Text variant="overline" color="primary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
        <Text role="heading" variant="display" numberOfLines={1}>
          {title}
        </Text>
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

/** A back button above a map that reaches the top edge. */
export function FloatingHeader(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, styles.floatingBar, { top: insets.top }]}>
      <BackButton variant="glass" />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.header,
    paddingHorizontal: GUTTER,
  },
  largeBar: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  floatingBar: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  leading: { flexShrink: 1000, minWidth: SIZES.touchTarget },
  centeredTitles: { flexGrow: 1, flexShrink: 1 },
  largeTitles: { flex: 1, justifyContent: 'center', minHeight: SIZES.touchTarget },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    minWidth: SIZES.touchTarget,
    marginLeft: 'auto',
  },
});
