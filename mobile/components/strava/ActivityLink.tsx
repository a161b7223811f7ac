import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useServices } from '#mobile/lib/hooks/useServices.ts';

const ACTIVITY_URL_PREFIX = 'https://www.strava.com/activities/';

interface ActivityLinkProps {
  activityId: string;
  accessibilityLabel?: string;
}

export function ActivityLink({ activityId, accessibilityLabel }: ActivityLinkProps): ReactNode {
  const { t } = useTranslation('strava');
  const { system } = useServices().native;
  const showError = useErrorToast();
  return (
    <Touchable
      role="link"
      aria-label={accessibilityLabel ?? t('viewActivity')}
      feedback="fade"
      onPress={() => void system.openUrl(ACTIVITY_URL_PREFIX + activityId).catch(showError)}
      style={styles.link}
    >
      <Text variant="label" color="primary">
        {t('viewActivity')}
      </Text>
      <Icon name="open-outline" size="sm" color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
  },
});
