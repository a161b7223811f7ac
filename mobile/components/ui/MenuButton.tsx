import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from './ActionSheet.tsx';
import { IconButton } from './IconButton.tsx';

interface MenuButtonProps {
  actions: readonly SheetAction[];
  /** The title of the sheet. */
  title?: string;
  /** Replaces "More options" for screen readers. */
  label?: string;
  variant?: 'plain' | 'neutral';
  isLoading?: boolean;
}

/** An overflow button that opens a sheet of `actions`. */
export function MenuButton({ actions, title, label, ...buttonProps }: MenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        {...buttonProps}
        icon="ellipsis-horizontal"
        label={label ?? t('actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
