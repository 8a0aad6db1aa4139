import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Entry } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import type { DraftEntry } from '@/domain/entry-editor/build-entry-input';
import type { DraftContext } from '@/domain/entry-editor/draft-context';
import { HISTORY_ENTRY_COUNT } from '@/domain/entry-editor/field-history';
import type { ResolvedDraft } from '@/domain/entry-editor/resolve-draft';
import { splitDraft, updatePart } from '@/domain/entry-editor/split-draft';
import {
	type ActiveInput,
	type DraftError,
	isProvisionalError,
	validateDraft,
} from '@/domain/entry-editor/validate-draft';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useJournal } from '@/hooks/use-journal';
import { listDraftEntries } from '@/services/entry/draft-entries';
import type { DraftSession } from '@/services/entry/draft-session';
import { createEntryListSelector, getContiguousEntries } from '@/stores/selectors';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { useIsKeyboardDismissed } from './use-is-keyboard-dismissed';

const NO_INPUT: ActiveInput = { kind: 'none' };

/** The state that the editor's components share, for the whole draft or for one of its entries. */
export interface DraftForm extends DraftContext {
	readonly topic: TopicSnapshot;
	readonly draft: EntryDraft;
	readonly resolvedDraft: ResolvedDraft;
	readonly visibleErrors: readonly DraftError[];
	readonly activeInput: ActiveInput;
	readonly setActiveInput: (activeInput: ActiveInput) => void;
	readonly updateDraft: (update: (draft: EntryDraft) => EntryDraft) => void;
}

export interface EntryForm extends DraftForm, DraftEntry {
	readonly isValid: boolean;
}

export interface EditorForm extends DraftForm {
	readonly session: DraftSession;
	/** One for each entry that saving would store. */
	readonly entryForms: readonly EntryForm[];
	/** The number of entries in the note, even if the user keeps it as one. */
	readonly parsedEntryCount: number;
	/** Makes every error visible, and returns whether there is none. */
	readonly validateForm: () => boolean;
}

interface FormOptions {
	readonly savedEntry?: Entry;
	/** Hides the errors while the note is being typed, since it may turn out to have another topic. */
	readonly isTopicProvisional?: boolean;
}

export function useEntryForm(
	session: DraftSession,
	topic: TopicSnapshot,
	{ savedEntry, isTopicProvisional = false }: FormOptions = {},
): EditorForm {
	const draft = useStore(session.store, (state) => state.draft);
	const [focusedInput, setActiveInput] = useState(NO_INPUT);
	const activeInput = useIsKeyboardDismissed() ? NO_INPUT : focusedInput;
	const [submittedTopicId, setSubmittedTopicId] = useState<string>();
	const clockTime = useCurrentTime();
	const currentTime = draft.isNew ? Math.max(clockTime, draft.writtenAt) : clockTime;
	const entryList = useJournal(
		useMemo(() => createEntryListSelector(draft.topicId, HISTORY_ENTRY_COUNT), [draft.topicId]),
	);
	const history = useJournal(
		useShallow((state) => getContiguousEntries(state, draft.topicId, HISTORY_ENTRY_COUNT)),
	);
	const split = splitDraft(draft, { topic, history, savedEntry });
	const entries = listDraftEntries(draft, split, { topic, entryList, savedEntry, currentTime });
	const sharedState = { topic, history, savedEntry, activeInput, setActiveInput };

	function isErrorVisible(error: DraftError): boolean {
		if (submittedTopicId === draft.topicId) return true;
		if (isTopicProvisional && activeInput.kind === 'note') return false;
		return !isProvisionalError(error, draft, activeInput);
	}

	const entryForms = entries.map((entry, index): EntryForm => {
		const part = split.parts[index];
		const errors = validateDraft(entry.draft, entry.resolvedDraft, {
			topic,
			savedEntry,
			currentTime,
		});
		return {
			...sharedState,
			...entry,
			isValid: errors.length === 0,
			visibleErrors: errors.filter(isErrorVisible),
			updateDraft: (update) =>
				session.updateDraft(part ? (current) => updatePart(current, part, update) : update),
		};
	});

	function validateForm(): boolean {
		setSubmittedTopicId(draft.topicId);
		return entryForms.every(({ isValid }) => isValid);
	}

	return {
		...sharedState,
		session,
		draft,
		resolvedDraft: split.resolvedDraft,
		entryForms,
		parsedEntryCount: split.parsedEntryCount,
		visibleErrors: entryForms.flatMap(({ visibleErrors }) => visibleErrors),
		updateDraft: (update) => session.updateDraft(update),
		validateForm,
	};
}
