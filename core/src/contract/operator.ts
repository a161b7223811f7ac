import { z } from 'zod';

/** Each is null unless whoever runs the server has set it. */
export const operatorLinksSchema = z.object({
  privacyPolicyUrl: z.url().nullable(),
  termsUrl: z.url().nullable(),
  contactEmail: z.email().nullable(),
});
export type OperatorLinks = z.infer<typeof operatorLinksSchema>;
