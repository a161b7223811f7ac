import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  appendBlock,
  replaceSegment,
  setRepeatCount,
  type EditableBlock,
  type KeyedSegment,
} from '@bunchline/core/workouts/editBlocks.ts';
import { Button } from '#mobile/components/ui/Button.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';

import { SegmentSheet, type SegmentEdit } from './SegmentSheet.tsx';
import { SegmentToolbar } from './SegmentToolbar.tsx';
import { BlockFrame } from '../BlockFrame.tsx';
import { SegmentSummary } from '../SegmentSummary.tsx';
import { usePlanLabels } from '../usePlanLabels.ts';

const NEW_SEGMENT = { label: '', durationS: 600, targetPctFtp: 68 };

interface SegmentBuilderProps {
  blocks: EditableBlock[];
  ftpW: number | null;
  onChange: (blocks: EditableBlock[]) => void;
}

function RepeatStepper({ onStep }: { onStep: (step: number) => void }): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'builder' });
  return (
    <>
      <IconButton icon="remove" label={t('fewerRepeats')} onPress={() => onStep(-1)} />
      <IconButton icon="add" label={t('moreRepeats')} onPress={() => onStep(1)} />
    </>
  );
}

export function SegmentBuilder({ blocks, ftpW, onChange }: SegmentBuilderProps): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'builder' });
  const { getSegmentName } = usePlanLabels();
  const [toolbarKey, setToolbarKey] = useState<number>();
  const [edit, setEdit] = useState<SegmentEdit>();

  function addSegment(): void {
    setEdit({
      segment: NEW_SEGMENT,
      onDone: (segment) => onChange(appendBlock(blocks, { repeatCount: 1, segments: [segment] })),
    });
  }

  function addIntervals(): void {
    const segments = [
      { label: t('defaultLabels.effort'), durationS: 300, targetPctFtp: 100 },
      { label: t('defaultLabels.recovery'), durationS: 180, targetPctFtp: 50 },
    ];
    onChange(appendBlock(blocks, { repeatCount: 4, segments }));
  }

  function editSegment({ key, ...segment }: KeyedSegment): void {
    setEdit({
      segment,
      onDone: (editedSegment) => onChange(replaceSegment(blocks, key, [{ ...editedSegment, key }])),
    });
  }

  function renderSegment(block: EditableBlock, segment: KeyedSegment): ReactNode {
    const hasToolbar = segment.key === toolbarKey;
    return (
      <Fragment key={segment.key}>
        <View style={styles.row}>
          <Touchable feedback="fade" onPress={() => editSegment(segment)} style={styles.summary}>
            <SegmentSummary segment={segment} ftpW={ftpW} />
          </Touchable>
          <IconButton
            icon={hasToolbar ? 'chevron-up' : 'ellipsis-vertical'}
            variant="plain"
            label={t('segmentOptions', { name: getSegmentName(segment) })}
            onPress={() => setToolbarKey(hasToolbar ? undefined : segment.key)}
          />
        </View>
        {hasToolbar && (
          <SegmentToolbar blocks={blocks} block={block} segment={segment} onChange={onChange} />
        )}
      </Fragment>
    );
  }

  const buttonProps = { variant: 'secondary', size: 'small', style: styles.button } as const;
  return (
    <Card>
      <View>
        {blocks.map((block, index) => (
          <BlockFrame
            key={index}
            repeatCount={block.repeatCount}
            controls={
              <RepeatStepper
                onStep={(step) => onChange(setRepeatCount(blocks, block, block.repeatCount + step))}
              />
            }
          >
            {block.segments.map((segment) => renderSegment(block, segment))}
          </BlockFrame>
        ))}
      </View>
      <View style={styles.buttons}>
        <Button {...buttonProps} icon="add" label={t('addSegment')} onPress={addSegment} />
        <Button {...buttonProps} icon="repeat" label={t('addIntervals')} onPress={addIntervals} />
      </View>
      {edit && <SegmentSheet {...edit} onDismissed={() => setEdit(undefined)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
