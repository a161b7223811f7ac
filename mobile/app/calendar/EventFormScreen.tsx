import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TeamEvent } from '@bunchline/core/contract/events.ts';
import { EventFormFields } from '#mobile/components/calendar/EventFormFields.tsx';
import { useEventForm } from '#mobile/components/calendar/useEventForm.ts';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

/** Edits `event`, or creates one if it is null. */
export function EventFormScreen({
  route,
}: StaticScreenProps<{ event: TeamEvent | null }>): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const { event } = route.params;
  const { control, isDirty, isSubmitting, submitForm } = useEventForm(event);
  const date = useWatch({ control, name: 'date' });
  const today = useTodayDate();

  return (
    <Screen
      header={<Header title={event ? t('form.editTitle') : t('form.newTitle')} />}
      footer={
        <Button
          label={date >= today ? t('form.saveAndNotify') : t('common:actions.save')}
          size="large"
          isDisabled={event !== null && !isDirty}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <EventFormFields control={control} />
    </Screen>
  );
}
