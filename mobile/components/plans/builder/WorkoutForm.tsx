import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  MAX_SEGMENT_COUNT,
  MAX_WORKOUT_NOTE_LENGTH,
  MAX_WORKOUT_TITLE_LENGTH,
  workoutSchema,
  type Workout,
} from '@bunchline/core/contract/plans.ts';
import { expandBlocks } from '@bunchline/core/workouts/blocks.ts';
import { createEditableBlocks, type EditableBlock } from '@bunchline/core/workouts/editBlocks.ts';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { FieldError } from '#mobile/components/ui/FieldError.tsx';
import { FormTextField } from '#mobile/components/ui/FormTextField.tsx';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { useFormSubmit } from '#mobile/lib/hooks/useFormSubmit.ts';
import { useUnsavedChangesGuard } from '#mobile/lib/hooks/useUnsavedChangesGuard.ts';

import { SegmentBuilder } from './SegmentBuilder.tsx';
import { WorkoutSummaryCard } from '../WorkoutSummaryCard.tsx';

const formSchema = workoutSchema.pick({ title: true, note: true }).extend({
  segments: z.custom<EditableBlock[]>().transform(expandBlocks).pipe(workoutSchema.shape.segments),
});

interface WorkoutFormProps {
  subtitle: string;
  /** Undefined for a new workout. */
  workout: Workout | undefined;
  /** Adds watts to the targets. */
  ftpW: number | null;
  onSave: (workout: Workout) => Promise<void>;
  onDelete?: () => Promise<void>;
}

/** A screen that builds a workout, and closes once it is saved or deleted. */
export function WorkoutForm({
  subtitle,
  workout,
  ftpW,
  onSave,
  onDelete,
}: WorkoutFormProps): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const warmUp = { label: t('builder.defaultLabels.warmUp'), durationS: 600, targetPctFtp: 55 };
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: {
      title: workout?.title ?? '',
      note: workout?.note ?? '',
      segments: createEditableBlocks(workout?.segments ?? [warmUp]),
    },
  });
  const { control } = form;
  const { field: blocksField, fieldState } = useController({ control, name: 'segments' });
  const { disableGuard } = useUnsavedChangesGuard(useFormState({ control }).isDirty);

  function closeForm(): void {
    disableGuard();
    navigation.goBack();
  }

  const { submitForm, isSubmitting } = useFormSubmit(form, 'title', async (values) => {
    await onSave({ ...values, id: workout?.id ?? randomUUID() });
    closeForm();
  });

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('library.deleteTitle'),
      message: t('library.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
      onConfirm: () => onDelete?.().then(closeForm),
    });
  }

  const title = t(workout ? 'builder.editTitle' : 'library.newWorkout');
  const footer = (
    <>
      {fieldState.invalid && (
        <FieldError message={t('builder.segmentsInvalid', { maxCount: MAX_SEGMENT_COUNT })} />
      )}
      <Button label={t('common:actions.save')} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <Screen header={<Header title={title} subtitle={subtitle} />} footer={footer}>
      <FormTextField
        control={control}
        name="title"
        label={t('builder.title')}
        maxLength={MAX_WORKOUT_TITLE_LENGTH}
        invalidMessage={t('builder.titleInvalid')}
        returnKeyType="done"
      />
      <WorkoutSummaryCard segments={expandBlocks(blocksField.value)} />
      <SegmentBuilder blocks={blocksField.value} ftpW={ftpW} onChange={blocksField.onChange} />
      <FormTextField
        control={control}
        name="note"
        label={t('builder.note')}
        multiline
        maxLength={MAX_WORKOUT_NOTE_LENGTH}
        invalidMessage={t('builder.textInvalid', { maxLength: MAX_WORKOUT_NOTE_LENGTH })}
      />
      {onDelete && (
        <Button variant="destructive" label={t('library.delete')} onPress={confirmDeletion} />
      )}
    </Screen>
  );
}
