import { z } from 'zod';

import { userSchema } from './users.ts';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_VALIDITY_MINUTES = 10;

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const createCodeRequestSchema = z.object({ email: emailSchema });

export const createSessionRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`)),
});
export type CreateSessionRequest = z.infer<typeof createSessionRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
