import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { NamedUser } from '@bunchline/core/chat/mentions.ts';
import type { Report } from '@bunchline/core/contract/moderation.ts';
import { deleteMessage } from '#mobile/lib/api/messages.ts';
import { dismissReport, fetchReports } from '#mobile/lib/api/moderation.ts';

import { useAccount } from './useAccount.ts';
import { useConfirmation } from './useConfirmation.ts';
import { useErrorToast } from './useErrorToast.ts';
import { useMembership } from './useMembership.ts';

const REPORTS_QUERY_KEY = ['moderation', 'reports'] as const;

export function useBlockedIds(): string[] {
  return useStore(useAccount().chat.blockedIds);
}

interface BlockActions {
  confirmBlock: (user: NamedUser) => void;
  unblockUser: (userId: string) => void;
}

export function useBlockActions(): BlockActions {
  const { t } = useTranslation('chat');
  const { changeBlock } = useAccount().chat;
  const requestConfirmation = useConfirmation();
  const showError = useErrorToast();
  return {
    confirmBlock: ({ userId, name }) =>
      requestConfirmation({
        title: t('blocks.blockTitle', { name }),
        message: t('blocks.blockMessage'),
        confirmLabel: t('blocks.block'),
        isDestructive: true,
        onConfirm: () => changeBlock({ userId, isBlocked: true }),
      }),
    unblockUser: (userId) => void changeBlock({ userId, isBlocked: false }).catch(showError),
  };
}

/** The team's open reports. The query runs for admins only. */
export function useReports(): UseQueryResult<Report[]> {
  const { api } = useAccount();
  const { teamId, role } = useMembership();
  return useQuery({
    queryKey: [...REPORTS_QUERY_KEY, teamId, role],
    queryFn: () => fetchReports(api, teamId),
    enabled: role === 'admin',
    // A report can disclose a message of a private group, so it is not kept on the phone.
    meta: { isPersisted: false },
  });
}

/** Like all team administration, resolving a report needs a connection. */
export function useResolveReport(
  report: Report,
): UseMutationResult<void, Error, 'dismiss' | 'deleteMessage'> {
  const { api, queryClient } = useAccount();
  const { teamId } = useMembership();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: (resolution) =>
      resolution === 'dismiss'
        ? dismissReport(api, teamId, report.id)
        : deleteMessage(api, report.message.id),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: REPORTS_QUERY_KEY }),
    onError: (error) => showError(error),
  });
}
