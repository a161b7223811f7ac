import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  MAX_DAILY_SUGGESTION_COUNT,
  type LatestSuggestion,
} from '@bunchline/core/contract/suggestions.ts';
import { Button } from '#mobile/components/ui/Button.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useSuggestionRequest } from '#mobile/lib/hooks/useSuggestions.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';
import { translateError } from '#mobile/lib/i18n/errorMessages.ts';

/** The button that asks for a suggestion, with the day's remaining requests and any failure. */
export function SuggestionRequest({ latest }: { latest: LatestSuggestion }): ReactNode {
  const { t } = useTranslation('suggestions');
  const { showToast } = useToast();
  const today = useTodayDate();
  const mutation = useSuggestionRequest();
  // A cached reply may be from an earlier day.
  const remainingCount = latest.today < today ? MAX_DAILY_SUGGESTION_COUNT : latest.remainingCount;

  function requestSuggestion(): void {
    const previous = latest.suggestion;
    mutation.mutate(undefined, {
      onSuccess({ suggestion }) {
        if (suggestion?.date === previous?.date && suggestion?.text === previous?.text) {
          showToast(t('unchanged'));
        }
      },
    });
  }

  if (remainingCount === 0) {
    return (
      <Text variant="caption" color="onSurfaceTertiary">
        {t('errors.suggestion_limit_reached')}
      </Text>
    );
  }
  return (
    <>
      {mutation.error && (
        <Notice tone="warning" title={t('unavailable')} message={translateError(mutation.error)} />
      )}
      <View style={styles.row}>
        <Button
          label={latest.suggestion ? t('requestAgain') : t('request')}
          icon="bulb-outline"
          variant="secondary"
          size="small"
          isLoading={mutation.isPending}
          onPress={requestSuggestion}
        />
        <Text variant="caption" color="onSurfaceTertiary">
          {t('remaining', { count: remainingCount })}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
