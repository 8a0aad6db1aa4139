import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-app';
import { useJournal } from '@/hooks/use-journal';
import { markConversationRead } from '@/services/message/message-service';

/** Keeps a conversation's unread count at zero while its screen is focused. */
export function useMarkRead(conversationId: string): void {
	const services = useServices();
	const isFocused = useIsFocused();
	const unreadCount = useJournal(
		(state) => state.conversations.get(conversationId)?.unreadCount ?? 0,
	);

	useEffect(() => {
		if (!isFocused || unreadCount === 0) return;
		// A failed write only leaves the badge until the next visit.
		void Promise.allSettled([markConversationRead(services, conversationId)]);
	}, [services, conversationId, isFocused, unreadCount]);
}
