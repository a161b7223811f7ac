import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '#mobile/components/ui/Card.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { StatusPill } from '#mobile/components/ui/StatusPill.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useLatestSuggestion } from '#mobile/lib/hooks/useSuggestions.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';
import { useTodayMs } from '#mobile/lib/hooks/useTodayMs.ts';

import { SuggestionBasisLink } from './SuggestionBasisLink.tsx';
import { SuggestionRequest } from './SuggestionRequest.tsx';

/** Home's card of the latest training suggestion. */
export function SuggestionCard(): ReactNode {
  const { t } = useTranslation('suggestions');
  const { formatRelativeDay } = useFormatters();
  const today = useTodayDate();
  const todayMs = useTodayMs();
  const query = useLatestSuggestion();
  if (!query.data) {
    return (
      <Card isPadded={false}>
        <QueryFallback query={query} />
      </Card>
    );
  }

  const { suggestion } = query.data;
  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="headline" style={styles.title}>
          {t('title')}
        </Text>
        {suggestion && (
          <StatusPill
            icon="calendar-outline"
            label={formatRelativeDay(suggestion.date, todayMs)}
            tone={suggestion.date < today ? 'neutral' : 'primary'}
          />
        )}
      </View>
      {suggestion ? (
        <>
          <View aria-live="polite" style={styles.advice}>
            <Text variant="bodyStrong">{suggestion.title}</Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {suggestion.text}
            </Text>
          </View>
          <SuggestionBasisLink suggestion={suggestion} />
        </>
      ) : (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('intro')}
        </Text>
      )}
      <SuggestionRequest key={today} latest={query.data} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  advice: { gap: SPACING.xs },
});
