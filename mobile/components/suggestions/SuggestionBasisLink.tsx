import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Suggestion } from '@bunchline/core/contract/suggestions.ts';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { Sheet } from '#mobile/components/ui/Sheet.tsx';
import { Stat, StatGrid } from '#mobile/components/ui/Stat.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';
import { useTodayMs } from '#mobile/lib/hooks/useTodayMs.ts';

/** The form behind a suggestion in one line. It opens a sheet with every figure. */
export function SuggestionBasisLink({ suggestion }: { suggestion: Suggestion }): ReactNode {
  const { t } = useTranslation(['suggestions', 'performance']);
  const styles = useStyles();
  const { formatNumber, formatSignedNumber, formatDayAndTime } = useFormatters();
  const todayMs = useTodayMs();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const { basis, createdAt } = suggestion;
  const form = {
    ctl: formatNumber(basis.ctl),
    atl: formatNumber(basis.atl),
    tsb: formatSignedNumber(basis.tsb),
  };
  return (
    <>
      <Touchable feedback="fade" style={styles.link} onPress={() => setIsSheetVisible(true)}>
        <Text variant="caption" color="onSurfaceVariant" style={styles.summary}>
          {t(basis.isProvisional ? 'basis.provisionalSummary' : 'basis.summary', form)}
        </Text>
        <Icon name="information-circle-outline" size="sm" color="onSurfaceVariant" />
      </Touchable>
      <Sheet
        title={t('basis.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <StatGrid columnCount={3}>
          <Stat label={t('performance:form.fitness')} value={form.ctl} color="primary" />
          <Stat label={t('performance:form.fatigue')} value={form.atl} color="info" />
          <Stat label={t('performance:form.form')} value={form.tsb} />
        </StatGrid>
        <ListGroup footer={t('basis.footer', { time: formatDayAndTime(createdAt, todayMs) })}>
          <ListRow
            title={t('basis.rampRate')}
            subtitle={t('basis.rampRateHint')}
            value={formatSignedNumber(basis.rampRate)}
          />
          <ListRow
            title={t('basis.monotony')}
            subtitle={t('basis.monotonyHint')}
            value={formatNumber(basis.monotony, 1)}
          />
          <ListRow title={t('basis.daysSinceRest')} value={formatNumber(basis.daysSinceRest)} />
          <ListRow title={t('basis.rideCount')} value={formatNumber(basis.rideCount)} />
          {basis.hardTimePct !== null && (
            <ListRow
              title={t('basis.hardTime')}
              subtitle={t('basis.hardTimeHint')}
              value={t('basis.percentage', { value: formatNumber(basis.hardTimePct) })}
            />
          )}
        </ListGroup>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.lg,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceContainerHigh,
  },
  summary: { flex: 1 },
}));
