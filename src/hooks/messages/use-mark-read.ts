import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useActiveLock } from '@/hooks/settings/use-active-lock';
import { useServices } from '@/hooks/use-app';
import { useJournal } from '@/hooks/use-journal';
import { markConversationRead } from '@/services/message/message-service';

/** Keeps a conversation's unread count at zero while its screen is focused and the app is unlocked. */
export function useMarkRead(conversationId: string): void {
	const services = useServices();
	const isFocused = useIsFocused();
	const isVisible = useActiveLock() === undefined && isFocused;
	const unreadCount = useJournal(
		(state) => state.conversations.get(conversationId)?.unreadCount ?? 0,
	);

	useEffect(() => {
		if (!isVisible || unreadCount === 0) return;
		// A failed write only leaves the badge until the next visit.
		void Promise.allSettled([markConversationRead(services, conversationId)]);
	}, [services, conversationId, isVisible, unreadCount]);
}
