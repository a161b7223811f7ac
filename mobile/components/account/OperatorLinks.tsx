import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ButtonAction } from '#mobile/components/ui/Button.tsx';
import { Icon, type IconName } from '#mobile/components/ui/Icon.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useOperatorLinks } from '#mobile/lib/hooks/useOperatorLinks.ts';
import { useServices } from '#mobile/lib/hooks/useServices.ts';

interface LinkAction extends ButtonAction {
  icon: IconName;
  subtitle?: string;
}

/** One action for each link that the operator has set. */
function useLinkActions(): LinkAction[] {
  const { t } = useTranslation('account', { keyPrefix: 'links' });
  const { system } = useServices().native;
  const showError = useErrorToast();
  const { privacyPolicyUrl, termsUrl, contactEmail } = useOperatorLinks() ?? {};

  const actions: LinkAction[] = [];
  function addAction(url: string, action: Omit<LinkAction, 'onPress'>): void {
    actions.push({ ...action, onPress: () => void system.openUrl(url).catch(showError) });
  }
  if (privacyPolicyUrl) {
    addAction(privacyPolicyUrl, { label: t('privacyPolicy'), icon: 'shield-checkmark-outline' });
  }
  if (termsUrl) {
    addAction(termsUrl, { label: t('terms'), icon: 'document-text-outline' });
  }
  if (contactEmail) {
    addAction(`mailto:${contactEmail}`, {
      label: t('contact'),
      icon: 'help-buoy-outline',
      subtitle: contactEmail,
    });
  }
  return actions;
}

/** The links as a line of small print, for Sign-in. */
export function OperatorLinkRow(): ReactNode {
  const actions = useLinkActions();
  return (
    <View style={styles.row}>
      {actions.map(({ label, onPress }) => (
        <Touchable key={label} role="link" feedback="fade" style={styles.link} onPress={onPress}>
          <Text variant="captionStrong" color="primary">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function OperatorLinkGroup(): ReactNode {
  const { t } = useTranslation('account');
  const actions = useLinkActions();
  if (actions.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t('links.title')}>
      {actions.map(({ label, ...rowProps }) => (
        <ListRow
          key={label}
          {...rowProps}
          title={label}
          accessory="none"
          trailing={<Icon name="open-outline" size="sm" color="fieldOutline" />}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.xl },
  link: { justifyContent: 'center', minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
});
