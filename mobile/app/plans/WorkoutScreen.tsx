import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScheduledWorkout, Segment } from '@bunchline/core/contract/plans.ts';
import { getWorkoutStatus } from '@bunchline/core/plans/completion.ts';
import { groupSegments } from '@bunchline/core/workouts/blocks.ts';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { BlockFrame } from '#mobile/components/plans/BlockFrame.tsx';
import { SegmentSummary } from '#mobile/components/plans/SegmentSummary.tsx';
import { CompletionMark } from '#mobile/components/plans/week/CompletionMark.tsx';
import { WorkoutSummaryCard } from '#mobile/components/plans/WorkoutSummaryCard.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { NameHeading } from '#mobile/components/ui/NameHeading.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { SectionHeader } from '#mobile/components/ui/SectionHeader.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { WorkoutExportSheet } from '#mobile/components/workoutExport/WorkoutExportSheet.tsx';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useRiderWeek } from '#mobile/lib/hooks/usePlans.ts';
import { usePrepareRide } from '#mobile/lib/hooks/usePrepareRide.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

type WorkoutScreenProps = StaticScreenProps<{ weekStart: string; workoutId: string }>;

function SegmentsSection({ segments }: { segments: Segment[] }): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'rider' });
  const navigation = useNavigation();
  const { ftpW } = useCurrentUser();
  return (
    <>
      <SectionHeader title={t('segments')} />
      {ftpW === null && (
        <Notice
          message={t('missingFtp')}
          action={{ label: t('addFtp'), onPress: () => navigation.navigate('EditProfile') }}
        />
      )}
      <Card>
        <View>
          {groupSegments(segments).map((block, blockIndex) => (
            <BlockFrame key={blockIndex} repeatCount={block.repeatCount}>
              {block.segments.map((segment, index) => (
                <View key={index} accessible>
                  <SegmentSummary segment={segment} ftpW={ftpW} />
                </View>
              ))}
            </BlockFrame>
          ))}
        </View>
      </Card>
    </>
  );
}

function WorkoutDetails({ workout }: { workout: ScheduledWorkout }): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const prepareRide = usePrepareRide();
  const { formatDate } = useFormatters();
  const [isExporting, setIsExporting] = useState(false);
  const { title, date, note, segments, ride } = workout;
  const status = getWorkoutStatus(workout, useTodayDate());

  const exportButton = (
    <IconButton
      icon="share-outline"
      label={t('rider.exportWorkout')}
      onPress={() => setIsExporting(true)}
    />
  );
  const footer =
    ride && status === 'completed' ? (
      <Button
        variant="secondary"
        label={t('rider.viewRide')}
        onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
      />
    ) : (
      <Button icon="play" label={t('start')} onPress={() => prepareRide({ workout })} />
    );

  return (
    <Screen
      header={<Header title={formatDate(date, 'weekdayDayMonth')} actions={exportButton} />}
      footer={footer}
    >
      <NameHeading name={title} />
      <CompletionMark status={status} ride={ride} />
      <WorkoutSummaryCard segments={segments} />
      {note !== '' && (
        <Notice tone="neutral" icon="chatbox-outline" title={t('rider.note')} message={note} />
      )}
      <SegmentsSection segments={segments} />
      <WorkoutExportSheet
        workouts={isExporting ? [workout] : []}
        onClose={() => setIsExporting(false)}
      />
    </Screen>
  );
}

/** One workout of the user's own published week. */
export function WorkoutScreen({ route: { params } }: WorkoutScreenProps): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'rider' });
  const query = useRiderWeek(params.weekStart);
  const workout = query.data?.workouts.find(({ id }) => id === params.workoutId);
  if (workout) {
    return <WorkoutDetails workout={workout} />;
  }
  return (
    <Screen header={<Header />}>
      {query.data ? (
        <EmptyState
          icon="clipboard-outline"
          title={t('removedTitle')}
          message={t('removedMessage')}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
