import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useRef, useState } from 'react';

import { describeLengthError } from '@/components/sharing/sharing-text';
import type { TextInputProps } from '@/components/ui/text-input';
import type { MessageDraft } from '@/hooks/messages/use-message-draft';
import { useAdapters } from '@/hooks/use-app';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormatter } from '@/hooks/use-formatter';
import { useReportFailure } from '@/hooks/use-report-failure';

const TITLES_BY_KIND = {
	message: { discard: msg`Discard this message?`, failure: msg`Couldn’t send the message` },
	reply: { discard: msg`Discard this reply?`, failure: msg`Couldn’t send the reply` },
};

interface Composer {
	readonly inputProps: TextInputProps;
	readonly errorMessage: string | undefined;
	readonly canSend: boolean;
	readonly sendDraft: () => void;
}

/**
 * Holds the draft of a message or a reply. Sending clears the input before `queueText` resolves,
 * so that the user can type and send the next one meanwhile. A failure restores the text. Without a
 * `storedDraft`, closing the screen asks before it discards the text.
 */
export function useComposer(
	kind: 'message' | 'reply',
	queueText: (text: string) => Promise<void>,
	storedDraft?: MessageDraft,
): Composer {
	const { t } = useLingui();
	const { haptics } = useAdapters();
	const reportFailure = useReportFailure();
	const titles = TITLES_BY_KIND[kind];
	const [text, setText] = useState(storedDraft?.initialText ?? '');
	// `text` is stale in the second of two events in one frame, and after a write.
	const latestTextRef = useRef(text);
	const hasText = text.trim() !== '';
	const errorMessage = describeLengthError(useFormatter(), text);
	useDiscardGuard({ hasUnsavedChanges: hasText && !storedDraft, title: t(titles.discard) });

	function changeText(changedText: string): void {
		latestTextRef.current = changedText;
		setText(changedText);
		storedDraft?.setText(changedText);
	}

	function handleSendFailure(unsentText: string, error: unknown): Promise<void> {
		changeText(`${unsentText}\n${latestTextRef.current}`.trim());
		return reportFailure(t(titles.failure), error);
	}

	function sendDraft(): void {
		const draftText = latestTextRef.current;
		if (draftText.trim() === '') return;
		changeText('');
		haptics.playEffect('selection');
		queueText(draftText).catch((error: unknown) => handleSendFailure(draftText, error));
		storedDraft?.savePendingText();
	}

	return {
		inputProps: { multiline: true, value: text, onChangeText: changeText },
		errorMessage,
		canSend: hasText && errorMessage === undefined,
		sendDraft,
	};
}
