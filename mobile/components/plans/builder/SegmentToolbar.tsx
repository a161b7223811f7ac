import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  duplicateSegment,
  moveSegmentDown,
  moveSegmentUp,
  repeatSegment,
  replaceSegment,
  type EditableBlock,
  type KeyedSegment,
} from '@bunchline/core/workouts/editBlocks.ts';
import type { ButtonAction } from '#mobile/components/ui/Button.tsx';
import { Icon, type IconName } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { DISABLED_OPACITY } from '#mobile/constants/motion.ts';
import { MAX_FONT_SCALE, RADII, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

interface ToolButtonProps extends ButtonAction {
  icon: IconName;
  isDisabled?: boolean;
}

interface SegmentToolbarProps {
  blocks: EditableBlock[];
  block: EditableBlock;
  segment: KeyedSegment;
  onChange: (blocks: EditableBlock[]) => void;
}

function ToolButton({ icon, label, isDisabled, onPress }: ToolButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      feedback="fade"
      haptic="selection"
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color="onSurface" />
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {label}
      </Text>
    </Touchable>
  );
}

export function SegmentToolbar({
  blocks,
  block,
  segment,
  onChange,
}: SegmentToolbarProps): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const styles = useStyles();
  const isRepeated = block.repeatCount > 1;
  return (
    <View role="toolbar" style={styles.toolbar}>
      <ToolButton
        icon="arrow-up"
        label={t('builder.moveUp')}
        isDisabled={!isRepeated && block === blocks[0]}
        onPress={() => onChange(moveSegmentUp(blocks, segment))}
      />
      <ToolButton
        icon="arrow-down"
        label={t('builder.moveDown')}
        isDisabled={!isRepeated && block === blocks.at(-1)}
        onPress={() => onChange(moveSegmentDown(blocks, segment))}
      />
      <ToolButton
        icon="copy-outline"
        label={t('editor.duplicate')}
        onPress={() => onChange(duplicateSegment(blocks, segment))}
      />
      <ToolButton
        icon="repeat"
        label={t('builder.repeat')}
        isDisabled={isRepeated}
        onPress={() => onChange(repeatSegment(blocks, segment))}
      />
      <ToolButton
        icon="trash-outline"
        label={t('common:actions.delete')}
        onPress={() => onChange(replaceSegment(blocks, segment.key, []))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    marginVertical: SPACING.xs,
    borderRadius: RADII.md,
    backgroundColor: colors.surfaceContainerHigh,
  },
  button: { flexGrow: 1, alignItems: 'center', paddingVertical: SPACING.sm },
  disabled: { opacity: DISABLED_OPACITY },
}));
