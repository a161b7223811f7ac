import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { analyzeRide } from '@bunchline/core/rides/analyzeRide.ts';
import { getRideSeries } from '@bunchline/core/rides/rideSeries.ts';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { RideCharts } from '#mobile/components/rides/RideCharts.tsx';
import { RideReport } from '#mobile/components/rides/RideReport.tsx';
import { parseRideTitle, RideTitleField } from '#mobile/components/rides/RideTitleField.tsx';
import { useDiscardRide } from '#mobile/components/rides/useDiscardRide.ts';
import { useRideLabels } from '#mobile/components/rides/useRideLabels.ts';
import { UploadSwitch } from '#mobile/components/strava/UploadSwitch.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useRecording } from '#mobile/lib/hooks/useRecording.ts';
import type { FinishedRide } from '#mobile/lib/services/rides/prepareRideUpload.ts';
import { rideTitleDrafts } from '#mobile/lib/stores/rideTitleDrafts.ts';
import { rideUploadChoices } from '#mobile/lib/stores/rideUploadChoices.ts';

interface RideProps {
  ride: FinishedRide;
}

function TitleDraftField({ ride }: RideProps): ReactNode {
  const { defaultTitle, startLabel } = useRideLabels(ride);
  const draft = useStore(rideTitleDrafts, (drafts) => drafts[ride.id] ?? '');
  return (
    <RideTitleField
      value={draft}
      placeholder={defaultTitle}
      hint={startLabel}
      onChangeText={(text) => rideTitleDrafts.setState({ [ride.id]: text })}
    />
  );
}

function SummaryReport({ ride }: RideProps): ReactNode {
  const { ftpW, maxHr, restHr } = useCurrentUser();
  const { samples } = ride;
  const analysis = useMemo(
    () => analyzeRide(samples, { ftpW, maxHr, restHr }),
    [samples, ftpW, maxHr, restHr],
  );
  const series = useMemo(() => getRideSeries(samples), [samples]);
  return (
    <RideReport
      ride={analysis}
      track={series.track}
      heading={
        <>
          <TitleDraftField ride={ride} />
          <UploadSwitch rideId={ride.id} />
        </>
      }
    >
      <RideCharts ride={analysis} series={series} />
    </RideReport>
  );
}

function SummaryActions({ ride }: RideProps): ReactNode {
  const { t } = useTranslation('rides', { keyPrefix: 'summary' });
  const navigation = useNavigation();
  const { recording, reportError } = useAccount();
  const { autoUpload } = useCurrentUser();
  const { showToast } = useToast();
  const showError = useErrorToast();
  const canResume = useRecording((state) => state.canResume);

  const saving = useMutation({
    mutationFn: () =>
      recording.saveRide(
        parseRideTitle(rideTitleDrafts.getState()[ride.id] ?? ''),
        rideUploadChoices.getState()[ride.id] ?? autoUpload,
      ),
    onSuccess() {
      showToast(t('saved'));
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    },
    onError: reportError,
  });
  const resuming = useMutation({
    mutationFn: () => recording.resumeRide(),
    onSuccess: () => navigation.goBack(),
    onError: showError,
  });

  return (
    <>
      {saving.isError && <Notice tone="error" message={t('saveFailed')} />}
      <View style={styles.actions}>
        {canResume && (
          <Button
            variant="neutral"
            label={t('resume')}
            isDisabled={saving.isPending}
            isLoading={resuming.isPending}
            onPress={() => resuming.mutate()}
          />
        )}
        <Button
          label={t('save')}
          isDisabled={ride.samples.length === 0 || resuming.isPending}
          isLoading={saving.isPending}
          onPress={() => saving.mutate()}
          style={styles.save}
        />
      </View>
    </>
  );
}

export function RideSummaryScreen(): ReactNode {
  const { t } = useTranslation('rides', { keyPrefix: 'summary' });
  const navigation = useNavigation();
  const { recording } = useAccount();
  const discardRide = useDiscardRide(() => navigation.goBack());
  // Read once, so that the screen keeps its content while it slides away after a save.
  const [ride] = useState(recording.store.getState().stoppedRide);

  return (
    <Screen
      isPadded={false}
      header={
        <Header
          title={t('title')}
          actions={
            ride && (
              <IconButton
                icon="trash-outline"
                variant="neutral"
                label={t('discard')}
                onPress={discardRide}
              />
            )
          }
        />
      }
      footer={ride && <SummaryActions ride={ride} />}
    >
      {ride && ride.samples.length > 0 ? (
        <SummaryReport ride={ride} />
      ) : (
        <EmptyState icon="stopwatch-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  save: { flex: 1 },
});
