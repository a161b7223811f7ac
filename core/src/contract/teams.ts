import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema, timeZoneSchema } from './common.ts';

export const TEAM_NAME_LENGTH = { min: 3, max: 40 };
export const MAX_MEMBER_COUNT = 500;

export const INVITE_CODE_LENGTH = 8;
/** Omits 0, O, 1, I and L, which are easily confused. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** In ascending order: each role includes the ones before it. */
export const ROLES = ['rider', 'coach', 'admin'] as const;
const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export function hasRole(role: Role, requiredRole: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(requiredRole);
}

/** Accepts a code in any case, with spaces, hyphens or the dashes that keyboards substitute. */
const inviteCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
  .regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`));

export const teamSchema = z.object({
  id: idSchema,
  name: z.string(),
  timeZone: z.string(),
  inviteCode: z.string().optional().describe('Sent to admins only'),
  createdAt: instantSchema,
});
export type Team = z.infer<typeof teamSchema>;

export const membershipSchema = z.object({
  teamId: idSchema,
  userId: idSchema,
  role: roleSchema,
  joinedAt: instantSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export const memberSchema = membershipSchema.extend({
  displayName: z.string().nullable(),
  ftpW: z.number().nullable().optional().describe('Sent to coaches and admins only'),
});
export type Member = z.infer<typeof memberSchema>;

export const teamParamsSchema = z.object({ teamId: idSchema });
export const memberParamsSchema = teamParamsSchema.extend({ userId: idSchema });

export const createTeamRequestSchema = z.object({
  name: createTextSchema(TEAM_NAME_LENGTH.min, TEAM_NAME_LENGTH.max),
  timeZone: timeZoneSchema,
});
export type CreateTeamRequest = z.infer<typeof createTeamRequestSchema>;

export const joinTeamRequestSchema = z.object({ inviteCode: inviteCodeSchema });

export const changeRoleRequestSchema = z.object({ role: roleSchema });
