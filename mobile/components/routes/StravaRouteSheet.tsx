import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RouteSummary } from '@bunchline/core/contract/routes.ts';
import { Button } from '#mobile/components/ui/Button.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { Sheet, type SheetProps } from '#mobile/components/ui/Sheet.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useServices } from '#mobile/lib/hooks/useServices.ts';
import { translateError } from '#mobile/lib/i18n/errorMessages.ts';

import { useGpxExport } from './useGpxExport.ts';

const ROUTE_BUILDER_URL = 'https://www.strava.com/routes/new';

interface StepProps {
  title: string;
  message: string;
  children: ReactNode;
}

function Step({ title, message, children }: StepProps): ReactNode {
  return (
    <View style={styles.step}>
      <View>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

interface StravaRouteSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  route: RouteSummary;
}

/** Strava's API cannot create a route, so the rider uploads the exported file on its website. */
export function StravaRouteSheet({ route, ...sheetProps }: StravaRouteSheetProps): ReactNode {
  const { t } = useTranslation('routes', { keyPrefix: 'strava' });
  const { native, reportError } = useServices();
  const exporting = useGpxExport(route, reportError);
  const opening = useMutation({
    mutationFn: () => native.system.openUrl(ROUTE_BUILDER_URL),
    onError: reportError,
  });
  const error = exporting.error ?? opening.error;

  return (
    <Sheet {...sheetProps} title={t('title')} subtitle={t('explanation')}>
      {error !== null && <Notice tone="error" message={translateError(error)} />}
      <Step title={t('exportTitle')} message={t('exportMessage')}>
        <Button
          label={t('export')}
          icon="download-outline"
          variant={exporting.isSuccess ? 'secondary' : 'primary'}
          isLoading={exporting.isPending}
          onPress={exporting.mutate}
        />
      </Step>
      <Step title={t('uploadTitle')} message={t('uploadMessage')}>
        <Button
          label={t('open')}
          icon="open-outline"
          variant={exporting.isSuccess ? 'primary' : 'secondary'}
          onPress={opening.mutate}
        />
      </Step>
    </Sheet>
  );
}

const styles = StyleSheet.create({ step: { gap: SPACING.sm } });
