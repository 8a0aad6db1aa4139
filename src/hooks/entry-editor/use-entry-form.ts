import { useState } from 'react';
import { useStore } from 'zustand';

import type { Entry } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import { type ResolvedDraft, resolveDraft } from '@/domain/entry-editor/resolve-draft';
import {
	type ActiveInput,
	type DraftError,
	isProvisionalError,
	validateDraft,
} from '@/domain/entry-editor/validate-draft';
import type { DraftSession } from '@/services/entry/draft-session';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { useIsKeyboardDismissed } from './use-is-keyboard-dismissed';

const NO_INPUT: ActiveInput = { kind: 'none' };

/** The state that the parts of the entry editor share. */
export interface EntryForm {
	readonly session: DraftSession;
	readonly topic: TopicSnapshot;
	readonly draft: EntryDraft;
	readonly resolvedDraft: ResolvedDraft;
	readonly visibleErrors: readonly DraftError[];
	readonly activeInput: ActiveInput;
	readonly setActiveInput: (activeInput: ActiveInput) => void;
	/** Makes every error visible, and returns whether there is none. */
	readonly validateForm: () => boolean;
}

export function useEntryForm(
	session: DraftSession,
	topic: TopicSnapshot,
	savedEntry?: Entry,
): EntryForm {
	const draft = useStore(session.store, (state) => state.draft);
	const [focusedInput, setActiveInput] = useState(NO_INPUT);
	const activeInput = useIsKeyboardDismissed() ? NO_INPUT : focusedInput;
	const [isSubmitted, setIsSubmitted] = useState(false);
	const resolvedDraft = resolveDraft(draft, topic.fields);
	const errors = validateDraft(draft, resolvedDraft, savedEntry?.values);
	const visibleErrors = errors.filter(
		(error) => isSubmitted || !isProvisionalError(error, draft, activeInput),
	);

	function validateForm(): boolean {
		setIsSubmitted(true);
		return errors.length === 0;
	}

	return {
		session,
		topic,
		draft,
		resolvedDraft,
		visibleErrors,
		activeInput,
		setActiveInput,
		validateForm,
	};
}
