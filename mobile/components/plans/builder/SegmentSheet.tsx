import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  MAX_SEGMENT_LABEL_LENGTH,
  TARGET_PCT_FTP_RANGE,
  type Segment,
} from '@bunchline/core/contract/plans.ts';
import {
  createSegmentFormValues,
  segmentFormSchema,
} from '@bunchline/core/workouts/segmentForm.ts';
import { Button } from '#mobile/components/ui/Button.tsx';
import { FormTextField } from '#mobile/components/ui/FormTextField.tsx';
import { Sheet } from '#mobile/components/ui/Sheet.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { SIZES, SPACING } from '#mobile/constants/tokens.ts';

import { TargetZone } from '../SegmentSummary.tsx';
import { usePlanLabels } from '../usePlanLabels.ts';

/** A usual target in each of Z1 to Z7, in percent of FTP. */
const ZONE_TARGETS_PCT = [50, 68, 85, 98, 114, 135, 170];

export interface SegmentEdit {
  segment: Segment;
  onDone: (segment: Segment) => void;
}

interface SegmentSheetProps extends SegmentEdit {
  onDismissed: () => void;
}

/** Opens when it is mounted. Unmount it from `onDismissed`. */
export function SegmentSheet({ segment, onDone, onDismissed }: SegmentSheetProps): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const { getSegmentName } = usePlanLabels();
  const [isVisible, setIsVisible] = useState(true);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(segmentFormSchema),
    defaultValues: createSegmentFormValues(segment),
  });
  const { isDirty } = useFormState({ control });
  const numberFieldProps = {
    control,
    keyboardType: 'number-pad',
    selectTextOnFocus: true,
  } as const;

  function submitSegment(): void {
    void handleSubmit((editedSegment) => {
      onDone(editedSegment);
      setIsVisible(false);
    })();
  }

  return (
    <Sheet
      isVisible={isVisible}
      // Closing keeps what was typed, so that a stray tap loses nothing.
      onClose={isDirty ? submitSegment : () => setIsVisible(false)}
      onDismissed={onDismissed}
      title={t('builder.segmentTitle')}
      footer={<Button label={t('common:actions.done')} onPress={submitSegment} />}
    >
      <View style={styles.durationFields}>
        {(['minutes', 'seconds'] as const).map((name) => (
          <FormTextField
            key={name}
            {...numberFieldProps}
            name={name}
            label={t(`builder.${name}`)}
            invalidMessage={t('builder.durationInvalid')}
            style={styles.durationField}
          />
        ))}
      </View>
      <View style={styles.target}>
        <FormTextField
          {...numberFieldProps}
          name="targetPctFtp"
          label={t('builder.target')}
          unit={t('builder.targetUnit')}
          invalidMessage={t('builder.targetInvalid', TARGET_PCT_FTP_RANGE)}
        />
        <View style={styles.zones}>
          {ZONE_TARGETS_PCT.map((percent) => (
            <Touchable
              key={percent}
              aria-label={t('builder.zoneTarget', {
                name: getSegmentName({ label: '', targetPctFtp: percent }),
                percent,
              })}
              haptic="selection"
              onPress={() =>
                setValue('targetPctFtp', String(percent), {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
              style={styles.zone}
            >
              <TargetZone targetPctFtp={percent} />
            </Touchable>
          ))}
        </View>
      </View>
      <FormTextField
        control={control}
        name="label"
        label={t('builder.label')}
        maxLength={MAX_SEGMENT_LABEL_LENGTH}
        invalidMessage={t('builder.textInvalid', { maxLength: MAX_SEGMENT_LABEL_LENGTH })}
        returnKeyType="done"
        onSubmitEditing={submitSegment}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  durationFields: { flexDirection: 'row', gap: SPACING.md },
  durationField: { flex: 1 },
  target: { gap: SPACING.xs },
  zones: { flexDirection: 'row' },
  zone: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: SIZES.touchTarget },
});
