import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GridRow } from '@bunchline/core/contract/plans.ts';
import { getWeekTotals } from '@bunchline/core/plans/completion.ts';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { GUTTER, MAX_FONT_SCALE, RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useOpenDirectChat } from '#mobile/lib/hooks/useChats.ts';
import { useAgenda } from '#mobile/lib/hooks/useEvents.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useMembership } from '#mobile/lib/hooks/useMembership.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';
import { joinLabels } from '#mobile/lib/i18n/joinLabels.ts';
import { getMemberName } from '#mobile/lib/i18n/memberName.ts';

import { usePlanLabels } from '../usePlanLabels.ts';
import { DayCells, useDaysDescription } from '../week/DayCells.tsx';
import { RaceConflictWarning } from '../week/RaceConflictWarning.tsx';

const FORM_BUTTON_WIDTH = 68;

function FormButton({ row }: { row: GridRow }): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'grid' });
  const navigation = useNavigation();
  const styles = useStyles();
  const value = useFormatters().formatSignedNumber(row.form.tsb);
  const tsb = row.form.isProvisional ? t('provisionalForm', { tsb: value }) : value;
  const textProps = {
    color: row.hasHighFatigue ? 'error' : 'onSurface',
    maxFontSizeMultiplier: MAX_FONT_SCALE.compact,
  } as const;
  return (
    <Touchable
      aria-label={t('openPerformance', { name: getMemberName(row), tsb })}
      feedback="fade"
      onPress={() => navigation.navigate('Performance', { userId: row.riderId })}
      style={[styles.formButton, row.hasHighFatigue && styles.highFatigue]}
    >
      <Text {...textProps} variant="caption">
        {t('form')}
      </Text>
      <Text {...textProps} variant="label" isTabular>
        {tsb}
      </Text>
    </Touchable>
  );
}

/** One rider's week. The row opens their plan, and its buttons their performance or a chat. */
export function RiderRow({ row, weekStart }: { row: GridRow; weekStart: string }): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const styles = useStyles();
  const openDirectChat = useOpenDirectChat();
  const { formatHours } = usePlanLabels();
  const { riderId, status, missedCount } = row;
  const days = useAgenda(riderId, row.days);
  const isOwnRow = riderId === useMembership().userId;
  const daysDescription = useDaysDescription(days);

  const name = getMemberName(row);
  const { riddenDurationS, plannedDurationS } = getWeekTotals(days);
  const times = { ridden: formatHours(riddenDurationS), planned: formatHours(plannedDurationS) };
  const needsAttention = row.hasHighFatigue || missedCount > 0;
  const summary = joinLabels(
    row.hasHighFatigue && t('grid.highFatigue'),
    missedCount > 0 && t('grid.missedCount', { missedCount }),
    status === 'published' ? t('grid.progress', times) : t(`planStatuses.${status ?? 'none'}`),
  );
  const conflictingRaces = days.flatMap((day) => day.conflictingRace ?? []);
  const warnings = conflictingRaces.map((race) => t('raceConflict', { name: race.name }));

  // The buttons lie over the row instead of inside it, where a screen reader would not reach them.
  return (
    <View>
      <Touchable
        aria-label={[t('grid.editPlan', { name }), summary, ...warnings, daysDescription].join(
          '. ',
        )}
        feedback="highlight"
        onPress={() => navigation.navigate('PlanEditor', { riderId, weekStart })}
        style={styles.row}
      >
        <View style={styles.titles}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="bodySmall" color={needsAttention ? 'error' : 'onSurfaceTertiary'}>
            {summary}
          </Text>
        </View>
        <DayCells days={days} showsConflicts />
        {conflictingRaces.map((race) => (
          <RaceConflictWarning key={race.id} race={race} />
        ))}
      </Touchable>
      <View style={styles.buttons}>
        {!isOwnRow && (
          <IconButton
            icon="chatbubble-outline"
            variant="text"
            label={t('grid.openChat', { name })}
            onPress={() => openDirectChat(riderId)}
          />
        )}
        <FormButton row={row} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
  },
  titles: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    marginRight: SIZES.touchTarget + FORM_BUTTON_WIDTH,
  },
  buttons: { position: 'absolute', top: SPACING.md, right: GUTTER, flexDirection: 'row' },
  formButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: FORM_BUTTON_WIDTH,
    minHeight: SIZES.touchTarget,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.md,
  },
  highFatigue: { borderColor: tones.error.content, backgroundColor: tones.error.container },
}));
