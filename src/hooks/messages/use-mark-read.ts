import { useEffect } from 'react';

import { useServices } from '@/hooks/use-app';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { useJournal } from '@/hooks/use-journal';
import { markConversationRead } from '@/services/message/message-service';

/** Keeps a conversation's unread count at zero while its screen is focused and the app is unlocked. */
export function useMarkRead(conversationId: string): void {
	const services = useServices();
	const isVisible = useIsScreenVisible();
	const unreadCount = useJournal(
		(state) => state.conversations.get(conversationId)?.unreadCount ?? 0,
	);

	useEffect(() => {
		if (!isVisible || unreadCount === 0) return;
		markConversationRead(services, conversationId).catch(services.adapters.errorLog.logError);
	}, [services, conversationId, isVisible, unreadCount]);
}
