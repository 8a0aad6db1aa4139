import { useRef, useState } from 'react';

import { describeLengthError } from '@/components/sharing/sharing-text';
import type { TextInputProps } from '@/components/ui/text-input';
import type { MessageDraft } from '@/hooks/messages/use-message-draft';
import { useAdapters } from '@/hooks/use-app';
import { useBanner } from '@/hooks/use-banner';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormatter } from '@/hooks/use-formatter';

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
	noun: 'message' | 'reply',
	queueText: (text: string) => Promise<void>,
	storedDraft?: MessageDraft,
): Composer {
	const { haptics } = useAdapters();
	const showBanner = useBanner();
	const [text, setText] = useState(storedDraft?.initialText ?? '');
	// `text` is stale in the second of two events in one frame, and after a write.
	const latestTextRef = useRef(text);
	const hasText = text.trim() !== '';
	const errorMessage = describeLengthError(useFormatter(), text);
	useDiscardGuard({ hasUnsavedChanges: hasText && !storedDraft, title: `Discard this ${noun}?` });

	function changeText(changedText: string): void {
		latestTextRef.current = changedText;
		setText(changedText);
		storedDraft?.setText(changedText);
	}

	function restoreText(unsentText: string): void {
		changeText(`${unsentText}\n${latestTextRef.current}`.trim());
		haptics.playEffect('error');
		showBanner({
			title: `Couldn’t send the ${noun}`,
			description: 'Your text is kept. Free some space on your phone, then send it again.',
			isWarning: true,
		});
	}

	function sendDraft(): void {
		const draftText = latestTextRef.current;
		if (draftText.trim() === '') return;
		changeText('');
		haptics.playEffect('selection');
		queueText(draftText).catch(() => restoreText(draftText));
		storedDraft?.savePendingText();
	}

	return {
		inputProps: { multiline: true, value: text, onChangeText: changeText },
		errorMessage,
		canSend: hasText && errorMessage === undefined,
		sendDraft,
	};
}
