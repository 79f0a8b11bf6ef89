import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from '@/services/api/client';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/query/queryClient';
import { pushToast } from '@/stores/toasts';

import { useClientEvent } from '../useClientEvent';
import { refetchStandingInstructions } from './standingInstructions';
import { usePagedQuery } from './usePagedQuery';

export type InboxMessage = Schema<'Notification'>;

const NOTIFICATIONS_KEY = ['notifications'];
const UNREAD_KEY = [...NOTIFICATIONS_KEY, 'unread'];

export function useNotifications() {
  return usePagedQuery([...NOTIFICATIONS_KEY, 'list'], (cursor) =>
    api.get('/notifications', { query: { cursor } }),
  );
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: UNREAD_KEY,
    queryFn: ({ signal }) => api.get('/notifications/unread', { signal }),
  });
  return data?.unreadCount ?? 0;
}

export function useMarkRead() {
  return useMutation({
    mutationFn: (lastId: string) => api.post('/notifications/read', { body: { lastId } }),
    onSuccess: (reply) => queryClient.setQueryData(UNREAD_KEY, reply),
  });
}

/** Keeps the inbox, GTT orders and alerts current, and announces what fires. */
export function useNotificationSync(): void {
  useClientEvent('notification', ({ kind, title, body, orderId }) => {
    void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
    if (kind === 'alert' || kind === 'gtt') refetchStandingInstructions();
    // An order announces itself.
    if (orderId === null) pushToast({ message: `${title}. ${body}`, tone: 'info' });
  });
}
