import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGroupId } from '@bunchline/core/groupRide/liveRiders.ts';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { MAX_FONT_SCALE, RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useGroupRide } from '#mobile/lib/hooks/useGroupRide.ts';
import { useLiveRiders } from '#mobile/lib/hooks/useLiveRiders.ts';
import { useRecording } from '#mobile/lib/hooks/useRecording.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { TellTeamButton } from './TellTeamButton.tsx';
import { useSharingStatus } from './useSharingStatus.ts';

/** Shows during a ride whether the team can see the rider, and opens the gaps. */
export function TeamBar(): ReactNode {
  const { t } = useTranslation('groupRide');
  const navigation = useNavigation();
  const { status, icon, tone } = useSharingStatus();
  const { container, content } = useTheme().tones[tone];
  const eventId = useGroupRide((state) => state.event?.id ?? null);
  const routeId = useRecording((state) => state.route?.id ?? null);
  const groupId = getGroupId({ routeId, eventId });
  const count = useLiveRiders().teammates.filter((rider) => getGroupId(rider) === groupId).length;
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE.compact,
    style: { color: content },
  };

  return (
    <View style={styles.bar}>
      <Touchable
        role="button"
        feedback="scale"
        onPress={() => navigation.navigate('LiveGroup', { groupId })}
        style={[styles.status, { backgroundColor: container }]}
      >
        <Icon name={icon} style={{ color: content }} />
        <View style={styles.labels}>
          <Text variant="bodyStrong" {...textProps}>
            {t(`status.${status}.label`)}
          </Text>
          <Text variant="caption" {...textProps}>
            {t('teammateCount', { count })}
          </Text>
        </View>
      </Touchable>
      <TellTeamButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.sm },
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.rideControl,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
    overflow: 'hidden',
  },
  labels: { flex: 1 },
});
