import { useEffect, useState } from 'react';

import { getDestinationKey } from '@/domain/sharing/destination';
import { useServices } from '@/hooks/use-app';
import type { Correspondent } from '@/services/message/append-message';
import { saveMessageDraft } from '@/services/message/message-service';
import type { ServiceContext } from '@/services/service-context';

const SAVE_DELAY_MS = 500;

export interface MessageDraft {
	readonly initialText: string;
	/** Saves `text` once typing pauses. */
	readonly setText: (text: string) => void;
	readonly savePendingText: () => void;
}

function openMessageDraft(context: ServiceContext, recipient: Correspondent): MessageDraft {
	const { conversations } = context.journal.store.getState();
	let pendingText: string | undefined;
	let timer: ReturnType<typeof setTimeout> | undefined;

	function savePendingText(): void {
		clearTimeout(timer);
		if (pendingText === undefined) return;
		saveMessageDraft(context, recipient, pendingText).catch(context.adapters.errorLog.logError);
		pendingText = undefined;
	}

	function setText(text: string): void {
		clearTimeout(timer);
		pendingText = text;
		timer = setTimeout(savePendingText, SAVE_DELAY_MS);
	}

	const initialText = conversations.get(getDestinationKey(recipient.person))?.draftText ?? '';
	return { initialText, setText, savePendingText };
}

/** Keeps a half-written message when the screen or the app closes. `recipient` must not change. */
export function useMessageDraft(recipient: Correspondent): MessageDraft {
	const services = useServices();
	const [draft] = useState(() => openMessageDraft(services, recipient));

	useEffect(() => {
		const unsubscribe = services.adapters.appLifecycle.subscribeToForeground(
			draft.savePendingText,
		);
		return () => {
			unsubscribe();
			draft.savePendingText();
		};
	}, [services, draft]);

	return draft;
}
