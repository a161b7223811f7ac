import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findRsvpStatus, RSVP_STATUSES, type RsvpStatus } from '@bunchline/core/contract/events.ts';
import { getButtonColors } from '#mobile/components/ui/Button.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { MAX_FONT_SCALE, RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useIsOnline } from '#mobile/lib/hooks/useIsOnline.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';
import type { LocalEvent } from '#mobile/lib/services/events/localEvents.ts';

function RsvpOption({ event, status }: { event: LocalEvent; status: RsvpStatus }): ReactNode {
  const { t } = useTranslation('calendar', { keyPrefix: 'rsvp' });
  const { events, userId } = useAccount();
  const showError = useErrorToast();
  const isSelected = findRsvpStatus(event, userId) === status;
  const { container, content } = getButtonColors(useTheme(), isSelected ? 'primary' : 'neutral');
  const label = t(`options.${status}`);
  const count = event.rsvps.filter((rsvp) => rsvp.status === status).length;
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE.compact, style: { color: content } };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('option', { label, count })}
      haptic="selection"
      onPress={() => void events.setRsvp({ eventId: event.id, status }).catch(showError)}
      style={[styles.option, { backgroundColor: container }]}
    >
      <Text {...textProps} variant="label">
        {label}
      </Text>
      <Text {...textProps} variant="bodySmall" isTabular>
        {count}
      </Text>
    </Touchable>
  );
}

/** Going, maybe and no, each with its count. One tap answers, also offline. */
export function RsvpControl({ event }: { event: LocalEvent }): ReactNode {
  const { t } = useTranslation('calendar', { keyPrefix: 'rsvp' });
  const isOnline = useIsOnline();
  const errorCode = event.rsvpEntry?.errorCode;
  return (
    <View style={styles.control}>
      <View role="radiogroup" aria-label={t('label', { name: event.name })} style={styles.options}>
        {RSVP_STATUSES.map((status) => (
          <RsvpOption key={status} event={event} status={status} />
        ))}
      </View>
      {errorCode === null && !isOnline && (
        <Text variant="caption" color="onSurfaceTertiary">
          {t('pending')}
        </Text>
      )}
      {Boolean(errorCode) && (
        <Text role="alert" variant="caption" color="error">
          {t('failed')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: SPACING.sm },
  options: { flexDirection: 'row', gap: SPACING.xs },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.listRow,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
    borderCurve: 'continuous',
  },
});
