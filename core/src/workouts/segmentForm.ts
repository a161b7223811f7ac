import { z } from 'zod';

import { segmentSchema, type Segment } from '#core/contract/plans.ts';
import { parseDecimal } from '#core/units/parseDecimal.ts';

export type SegmentFormValues = Record<'label' | 'minutes' | 'seconds' | 'targetPctFtp', string>;

/** A blank field is 0. Other text that is not a number is null, which `z.number()` rejects. */
const amountTextSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? 0 : parseDecimal(text)))
  .pipe(z.number().min(0));

function getDurationS({ minutes, seconds }: Record<'minutes' | 'seconds', number>): number {
  return Math.round(minutes * 60 + seconds);
}

/** Converts the form's text to a segment by the rules of the API contract. */
export const segmentFormSchema: z.ZodType<Segment, SegmentFormValues> = z
  .object({
    label: segmentSchema.shape.label,
    minutes: amountTextSchema,
    seconds: amountTextSchema,
    targetPctFtp: amountTextSchema.pipe(segmentSchema.shape.targetPctFtp),
  })
  .refine((fields) => segmentSchema.shape.durationS.safeParse(getDurationS(fields)).success, {
    path: ['minutes'],
  })
  .transform(({ label, targetPctFtp, ...duration }) => ({
    label,
    durationS: getDurationS(duration),
    targetPctFtp,
  }));

export function createSegmentFormValues(segment: Segment): SegmentFormValues {
  return {
    label: segment.label,
    minutes: String(Math.floor(segment.durationS / 60)),
    seconds: String(segment.durationS % 60),
    targetPctFtp: String(segment.targetPctFtp),
  };
}
