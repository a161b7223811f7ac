import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema } from './common.ts';
import { currentFormSchema } from './performance.ts';

export const MAX_DAILY_SUGGESTION_COUNT = 3;

export const suggestionContentSchema = z.object({
  title: createTextSchema(1, 200).describe('What to do'),
  text: createTextSchema(1, 1000).describe('How, and why'),
});
export type SuggestionContent = z.infer<typeof suggestionContentSchema>;

const suggestionBasisSchema = currentFormSchema
  .pick({ ctl: true, atl: true, isProvisional: true })
  .extend({
    tsb: z.number().describe("Form on the suggestion's date"),
    rampRate: z.number().describe('The change of CTL in the 7 days before that date'),
    monotony: z
      .number()
      .nullable()
      .describe("The mean of those days' TSS over its standard deviation; null without load"),
    daysSinceRest: z.int().describe('Consecutive training days before that date'),
    rideCount: z.int().describe('In the last 6 weeks'),
    hardTimePct: z
      .number()
      .nullable()
      .describe("The share of those rides' time in Z4 or above; null without zone times"),
  });
export type SuggestionBasis = z.infer<typeof suggestionBasisSchema>;

const suggestionSchema = suggestionContentSchema.extend({
  id: idSchema,
  userId: idSchema,
  createdAt: instantSchema,
  date: z.iso.date().describe('The day that the advice is for'),
  basis: suggestionBasisSchema,
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const latestSuggestionSchema = z.object({
  suggestion: suggestionSchema.nullable(),
  today: z.iso.date(),
  remainingCount: z.int().describe('The requests that are left today'),
});
export type LatestSuggestion = z.infer<typeof latestSuggestionSchema>;
