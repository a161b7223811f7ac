import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { eventSchema, type TeamEvent } from '@bunchline/core/contract/events.ts';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useFormSubmit } from '#mobile/lib/hooks/useFormSubmit.ts';
import { useMembership } from '#mobile/lib/hooks/useMembership.ts';
import { useUnsavedChangesGuard } from '#mobile/lib/hooks/useUnsavedChangesGuard.ts';

/** The form holds the course's summary instead of its id, so that an unsent event can show it. */
const formSchema = eventSchema.omit({ id: true, teamId: true, routeId: true, rsvps: true });
type EventFormValues = z.infer<typeof formSchema>;
export type EventFormControl = Control<EventFormValues>;

const NEW_EVENT_VALUES: EventFormValues = {
  kind: 'race',
  name: '',
  date: '',
  startTime: null,
  location: '',
  notes: '',
  route: null,
};

interface EventForm {
  control: EventFormControl;
  isDirty: boolean;
  isSubmitting: boolean;
  /** Validates the form, queues the event and closes the screen. */
  submitForm: () => void;
}

/** `initialEvent` is null for a new event. */
export function useEventForm(initialEvent: TeamEvent | null): EventForm {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { events } = useAccount();
  const { teamId } = useMembership();
  const { showToast } = useToast();
  // Generated once, so that a second submission cannot create a second event.
  const [id] = useState(() => initialEvent?.id ?? randomUUID());

  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: initialEvent ? formSchema.parse(initialEvent) : NEW_EVENT_VALUES,
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const { disableGuard } = useUnsavedChangesGuard(isDirty);

  const submission = useFormSubmit(form, 'name', async (values) => {
    const routeId = values.route?.id ?? null;
    const rsvps = initialEvent?.rsvps ?? [];
    await events.saveEvent({ ...values, id, teamId, routeId, rsvps }, initialEvent);
    showToast(t('form.saved'));
    disableGuard();
    navigation.goBack();
  });

  return { control, isDirty, ...submission };
}
