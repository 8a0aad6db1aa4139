import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Entry } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import { HISTORY_ENTRY_COUNT } from '@/domain/entry-editor/field-history';
import { findLowerReadings, type LowerReading } from '@/domain/entry-editor/lower-readings';
import { type ResolvedDraft, resolveDraft } from '@/domain/entry-editor/resolve-draft';
import {
	type ActiveInput,
	type DraftError,
	isProvisionalError,
	validateDraft,
} from '@/domain/entry-editor/validate-draft';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useJournal } from '@/hooks/use-journal';
import { iterateEntriesBeforeDraft } from '@/services/entry/draft-service';
import type { DraftSession } from '@/services/entry/draft-session';
import { getContiguousEntries, getTopicEntryList } from '@/stores/selectors';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { useIsKeyboardDismissed } from './use-is-keyboard-dismissed';

const NO_INPUT: ActiveInput = { kind: 'none' };

/** The state that the parts of the entry editor share. */
export interface EntryForm {
	readonly session: DraftSession;
	readonly topic: TopicSnapshot;
	readonly draft: EntryDraft;
	readonly resolvedDraft: ResolvedDraft;
	/** The topic's newest entries. */
	readonly history: readonly Entry[];
	/** The topic's entries before the draft's time, newest first. */
	readonly earlierEntries: Iterable<Entry>;
	readonly lowerReadings: readonly LowerReading[];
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
	const currentTime = useCurrentTime();
	const entryList = useJournal((state) => getTopicEntryList(state, draft.topicId));
	const history = useJournal(
		useShallow((state) => getContiguousEntries(state, draft.topicId, HISTORY_ENTRY_COUNT)),
	);
	const earlierEntries = iterateEntriesBeforeDraft(entryList, draft, savedEntry);
	const resolvedDraft = resolveDraft(draft, topic.fields, history);
	const errors = validateDraft(draft, resolvedDraft, { topic, savedEntry, currentTime });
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
		history,
		earlierEntries,
		lowerReadings: findLowerReadings(topic, resolvedDraft.values, earlierEntries),
		visibleErrors,
		activeInput,
		setActiveInput,
		validateForm,
	};
}
