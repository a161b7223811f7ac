import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  rideRecalculationRequestSchema,
  type RideRecalculation,
} from '@bunchline/core/contract/rides.ts';
import { addDaysToDate } from '@bunchline/core/localDate.ts';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { DateTimeField } from '#mobile/components/ui/DateTimeField.tsx';
import { OfflineNotice } from '#mobile/components/ui/OfflineNotice.tsx';
import { Stat, StatGrid } from '#mobile/components/ui/Stat.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useRideRecalculation } from '#mobile/lib/hooks/usePerformance.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

const DEFAULT_RANGE_DAYS = 28;

export function RecalculationScreen(): ReactNode {
  const { t } = useTranslation('performance', { keyPrefix: 'recalculation' });
  const navigation = useNavigation();
  const recalculation = useRideRecalculation();
  const { ftpW, maxHr, restHr } = useCurrentUser();
  const { formatDate, formatHeartRate, formatPower } = useFormatters();
  const { showToast } = useToast();
  const requestConfirmation = useConfirmation();
  const today = useTodayDate();
  const [fromDate, setFromDate] = useState(addDaysToDate(today, -DEFAULT_RANGE_DAYS));
  const [toDate, setToDate] = useState(today);
  const isValid = rideRecalculationRequestSchema.safeParse({ fromDate, toDate }).success;

  function handleSuccess({ rideCount, isPending }: RideRecalculation): void {
    showToast(t(isPending ? 'pending' : 'done', { count: rideCount }));
    navigation.goBack();
  }

  function confirmRecalculation(): void {
    requestConfirmation({
      title: t('confirmTitle'),
      message: t('confirmMessage', { fromDate: formatDate(fromDate), toDate: formatDate(toDate) }),
      confirmLabel: t('action'),
      isDestructive: true,
      onConfirm: () =>
        recalculation.mutateAsync({ fromDate, toDate }, { onSuccess: handleSuccess }),
    });
  }

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={
        <Button
          label={t('action')}
          size="large"
          isDisabled={!isValid}
          isLoading={recalculation.isPending}
          onPress={confirmRecalculation}
        />
      }
    >
      <OfflineNotice message={t('offline')} />
      <Card>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('intro')}
        </Text>
        <StatGrid columnCount={3}>
          <Stat size="small" label={t('ftp')} {...formatPower(ftpW)} />
          <Stat size="small" label={t('maxHr')} {...formatHeartRate(maxHr)} />
          <Stat size="small" label={t('restHr')} {...formatHeartRate(restHr)} />
        </StatGrid>
      </Card>
      <DateTimeField
        mode="date"
        label={t('fromDate')}
        value={fromDate}
        error={isValid ? undefined : t('invalidRange')}
        onChange={setFromDate}
      />
      <DateTimeField mode="date" label={t('toDate')} value={toDate} onChange={setToDate} />
    </Screen>
  );
}
