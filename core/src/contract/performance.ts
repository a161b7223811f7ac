import { z } from 'zod';

import { createListSchema, idSchema } from './common.ts';

export const userParamsSchema = z.object({ userId: idSchema });

const formDaySchema = z.object({
  date: z.iso.date(),
  tss: z.number().describe("The total of the day's rides"),
  ctl: z.number().describe('Fitness at the end of the day'),
  atl: z.number().describe('Fatigue at the end of the day'),
  tsb: z.number().describe("Form: the previous day's CTL minus its ATL"),
});
export type FormDay = z.infer<typeof formDaySchema>;

const isProvisionalSchema = z.boolean().describe('Too little history for advice on fatigue');

export const currentFormSchema = formDaySchema.extend({ isProvisional: isProvisionalSchema });
export type CurrentForm = z.infer<typeof currentFormSchema>;

export const formHistorySchema = createListSchema(formDaySchema).extend({
  isProvisional: isProvisionalSchema,
});
export type FormHistory = z.infer<typeof formHistorySchema>;
