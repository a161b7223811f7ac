import { Fragment, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';

import type { ButtonAction } from './Button.tsx';
import type { IconName } from './Icon.tsx';
import { ListRow } from './ListRow.tsx';
import { Sheet, type SheetProps } from './Sheet.tsx';
import { Text } from './Text.tsx';

export interface SheetAction extends ButtonAction {
  /** Shown above the action, to name the group that starts with it. */
  groupTitle?: string;
  icon?: IconName;
  description?: string;
  /** Set on every action to make the sheet a single-choice picker. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'onClose' | 'title' | 'subtitle'
> {
  actions: readonly SheetAction[];
  /** Shown above the actions. */
  children?: ReactNode;
}

/**
 * A sheet of actions. It closes itself and runs the chosen action after its dismissal, so that the
 * action may open a dialog, a picker or another sheet.
 */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactNode {
  const chosenActionRef = useRef<SheetAction | null>(null);

  function runChosenAction(): void {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  }

  return (
    <Sheet {...sheetProps} isPadded={false} onDismissed={runChosenAction}>
      {children ? <View style={styles.content}>{children}</View> : null}
      {actions.map((action, index) => (
        <Fragment key={index}>
          {action.groupTitle !== undefined && (
            <Text
              role="heading"
              variant="overline"
              color="onSurfaceTertiary"
              style={styles.groupTitle}
            >
              {action.groupTitle}
            </Text>
          )}
          <ListRow
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            accessory={action.isSelected === undefined ? 'none' : 'radio'}
            isChecked={action.isSelected}
            isDestructive={action.isDestructive}
            isDisabled={action.isDisabled}
            hasSeparator={index < actions.length - 1}
            onPress={() => {
              chosenActionRef.current = action;
              sheetProps.onClose();
            }}
          />
        </Fragment>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groupTitle: { paddingHorizontal: GUTTER, paddingTop: SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});
