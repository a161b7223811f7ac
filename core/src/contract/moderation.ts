import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema } from './common.ts';
import { messageSchema } from './messages.ts';
import { teamParamsSchema } from './teams.ts';

export const REPORT_REASONS = ['harassment', 'inappropriate', 'spam', 'other'] as const;
export const MAX_REPORT_COMMENT_LENGTH = 500;

const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;

/** Body of `PUT /messages/:messageId/report`. A member has one report per message. */
export const reportMessageRequestSchema = z.object({
  reason: reportReasonSchema,
  comment: createTextSchema(0, MAX_REPORT_COMMENT_LENGTH).default(''),
});
export type ReportMessageRequest = z.infer<typeof reportMessageRequestSchema>;

/**
 * An item of `GET /teams/:teamId/reports`, for admins, oldest first. Deleting the message closes its
 * reports, and `DELETE /teams/:teamId/reports/:reportId` dismisses one.
 */
export const reportSchema = z.object({
  id: idSchema,
  reporterId: idSchema,
  reason: reportReasonSchema,
  comment: z.string(),
  createdAt: instantSchema,
  message: messageSchema.describe('With the body as reported, and without quote and reactions'),
});
export type Report = z.infer<typeof reportSchema>;

export const reportParamsSchema = teamParamsSchema.extend({ reportId: idSchema });

/**
 * An item of `GET /blocks`, and the parameters of `PUT` and `DELETE /blocks/:userId`. A blocked
 * member causes no notification or unread count. Their messages still sync and the app hides them,
 * so unblocking needs no new download.
 */
export const blockSchema = z.object({ userId: idSchema });
export type Block = z.infer<typeof blockSchema>;
