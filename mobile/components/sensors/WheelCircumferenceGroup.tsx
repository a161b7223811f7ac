import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useStore } from 'zustand';

import {
  TYRE_SIZES,
  WHEEL_CIRCUMFERENCE_RANGE_MM,
  wheelCircumferenceInputSchema,
} from '@bunchline/core/sensors/wheelCircumference.ts';
import { Button } from '#mobile/components/ui/Button.tsx';
import { Chip } from '#mobile/components/ui/Chip.tsx';
import { FormTextField } from '#mobile/components/ui/FormTextField.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { Sheet } from '#mobile/components/ui/Sheet.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';

const formSchema = z.object({ wheelCircumferenceMm: wheelCircumferenceInputSchema });

/** The wheel circumference, and the sheet that edits it. */
export function WheelCircumferenceGroup(): ReactNode {
  const { t } = useTranslation(['sensors', 'common']);
  const { settings } = useAccount().sensors;
  const savedCircumferenceMm = useStore(settings, (state) => state.wheelCircumferenceMm);
  const [isEditing, setIsEditing] = useState(false);
  const { control, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { wheelCircumferenceMm: '' },
  });
  const inputText = useWatch({ control, name: 'wheelCircumferenceMm' });

  function openSheet(): void {
    reset({ wheelCircumferenceMm: String(savedCircumferenceMm) });
    setIsEditing(true);
  }

  const saveCircumference = handleSubmit((values) => {
    settings.setState(values);
    setIsEditing(false);
  });

  return (
    <>
      <ListGroup title={t('wheel.group')} footer={t('wheel.description')}>
        <ListRow
          title={t('wheel.title')}
          value={t('wheel.value', { circumferenceMm: savedCircumferenceMm })}
          onPress={openSheet}
        />
      </ListGroup>
      <Sheet
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
        title={t('wheel.title')}
        subtitle={t('wheel.subtitle')}
        footer={
          <Button label={t('common:actions.save')} onPress={() => void saveCircumference()} />
        }
      >
        <View style={styles.tyreSizes}>
          {TYRE_SIZES.map(({ name, circumferenceMm }) => (
            <Chip
              key={name}
              label={name}
              isSelected={inputText === String(circumferenceMm)}
              onPress={() =>
                setValue('wheelCircumferenceMm', String(circumferenceMm), { shouldValidate: true })
              }
            />
          ))}
        </View>
        <FormTextField
          control={control}
          name="wheelCircumferenceMm"
          label={t('wheel.label')}
          unit={t('wheel.unit')}
          hint={t('wheel.hint')}
          invalidMessage={t('wheel.invalid', WHEEL_CIRCUMFERENCE_RANGE_MM)}
          keyboardType="number-pad"
          onSubmitEditing={() => void saveCircumference()}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tyreSizes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
