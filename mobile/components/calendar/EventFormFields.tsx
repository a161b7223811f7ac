import { useState, type ReactNode } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  EVENT_KINDS,
  eventSchema,
  MAX_EVENT_LOCATION_LENGTH,
  MAX_EVENT_NAME_LENGTH,
  MAX_EVENT_NOTES_LENGTH,
} from '@bunchline/core/contract/events.ts';
import { RoutePickerSheet } from '#mobile/components/routes/RoutePickerSheet.tsx';
import { DateTimeField } from '#mobile/components/ui/DateTimeField.tsx';
import { FormTextField } from '#mobile/components/ui/FormTextField.tsx';
import { SegmentedControl } from '#mobile/components/ui/SegmentedControl.tsx';
import { SelectField } from '#mobile/components/ui/SelectField.tsx';

import type { EventFormControl } from './useEventForm.ts';

function CourseField({ control }: { control: EventFormControl }): ReactNode {
  const { t } = useTranslation('calendar', { keyPrefix: 'form' });
  const { value, onChange } = useController({ control, name: 'route' }).field;
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <SelectField
        label={t('course')}
        icon="map-outline"
        text={value?.name}
        placeholder={t('coursePlaceholder')}
        isExpanded={isPicking}
        clearAction={{ label: t('clearCourse'), onPress: () => onChange(null) }}
        onPress={() => setIsPicking(true)}
      />
      <RoutePickerSheet
        isVisible={isPicking}
        selectedRouteId={value?.id}
        onClose={() => setIsPicking(false)}
        // Parsing reduces the route to its summary.
        onSelect={(route) => onChange(eventSchema.shape.route.parse(route))}
      />
    </>
  );
}

export function EventFormFields({ control }: { control: EventFormControl }): ReactNode {
  const { t } = useTranslation('calendar');
  return (
    <>
      <Controller
        control={control}
        name="kind"
        render={({ field: { value, onChange } }) => (
          <SegmentedControl
            label={t('form.kind')}
            options={EVENT_KINDS.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }))}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        invalidMessage={t('form.nameInvalid', { maxLength: MAX_EVENT_NAME_LENGTH })}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="date"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <DateTimeField
            mode="date"
            label={t('form.date')}
            placeholder={t('form.datePlaceholder')}
            error={error && t('form.dateInvalid')}
            value={value || null}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="startTime"
        render={({ field: { value, onChange } }) => (
          <DateTimeField
            mode="time"
            label={t('form.startTime')}
            placeholder={t('form.optional')}
            clearAction={{ label: t('form.clearStartTime'), onPress: () => onChange(null) }}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="location"
        label={t('form.location')}
        placeholder={t('form.locationPlaceholder')}
        invalidMessage={t('form.tooLong', { maxLength: MAX_EVENT_LOCATION_LENGTH })}
      />
      <CourseField control={control} />
      <FormTextField
        control={control}
        name="notes"
        label={t('form.notes')}
        placeholder={t('form.notesPlaceholder')}
        invalidMessage={t('form.tooLong', { maxLength: MAX_EVENT_NOTES_LENGTH })}
        multiline
      />
    </>
  );
}
