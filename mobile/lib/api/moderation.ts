import { createListSchema } from '@bunchline/core/contract/common.ts';
import {
  blockSchema,
  reportSchema,
  type Report,
  type ReportMessageRequest,
} from '@bunchline/core/contract/moderation.ts';

import type { ApiClient } from './client.ts';

const blockListSchema = createListSchema(blockSchema);
const reportListSchema = createListSchema(reportSchema);

export interface BlockChange {
  userId: string;
  isBlocked: boolean;
}

export async function fetchBlockedIds(api: ApiClient): Promise<string[]> {
  const { items } = await api.requestJson('/blocks', blockListSchema);
  return items.map((block) => block.userId);
}

export function sendBlockChange(api: ApiClient, { userId, isBlocked }: BlockChange): Promise<void> {
  const config = isBlocked ? { method: 'PUT', data: {} } : { method: 'DELETE' };
  return api.sendRequest(`/blocks/${userId}`, config);
}

export function sendReport(
  api: ApiClient,
  messageId: string,
  data: ReportMessageRequest,
): Promise<void> {
  return api.sendRequest(`/messages/${messageId}/report`, { method: 'PUT', data });
}

export async function fetchReports(api: ApiClient, teamId: string): Promise<Report[]> {
  return (await api.requestJson(`/teams/${teamId}/reports`, reportListSchema)).items;
}

export function dismissReport(api: ApiClient, teamId: string, reportId: string): Promise<void> {
  return api.sendRequest(`/teams/${teamId}/reports/${reportId}`, { method: 'DELETE' });
}
