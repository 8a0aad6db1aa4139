import { useState } from 'react';

import { toggleItem } from '@/domain/toggle-item';
import type { TopicInput } from '@/domain/topic';
import { createFieldDraft } from '@/domain/topic-editor/field-draft';
import {
	createBlankField,
	createTopicDraft,
	resolveTopicDraft,
	type TopicDraft,
	type TopicDraftError,
	validateTopicDraft,
} from '@/domain/topic-editor/topic-draft';
import { useAdapters } from '@/hooks/use-app';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';

export interface TopicForm {
	readonly draft: TopicDraft;
	/** The draft as it would be saved. */
	readonly topic: TopicInput;
	/** Empty until the first attempt to save. */
	readonly errors: readonly TopicDraftError[];
	readonly hasChanges: boolean;
	/** The fields and formulas whose inputs are shown. */
	readonly expandedFieldIds: readonly string[];
	readonly updateDraft: (changes: Partial<TopicDraft>) => void;
	readonly toggleField: (fieldId: string) => void;
	/** Adds a blank field and makes it the only expanded one. */
	readonly addField: () => void;
	readonly addFormula: () => void;
	/** Shows and returns the errors, and expands their fields. */
	readonly validateForm: () => readonly TopicDraftError[];
}

export function useTopicForm(initialTopic: TopicInput, topicId?: string): TopicForm {
	const { createUuid } = useAdapters().cryptography;
	const { locale, language } = useFormatter();
	const parseOptions = { locale, language, referenceTime: new Date(useCurrentTime()) };
	const [initialDraft] = useState(() => createTopicDraft(initialTopic, parseOptions));
	const [draft, setDraft] = useState(initialDraft);
	const [areErrorsVisible, setAreErrorsVisible] = useState(false);
	const [expandedFieldIds, setExpandedFieldIds] = useState(() =>
		initialTopic.fields.filter(({ name }) => name === '').map(({ id }) => id),
	);
	const topic = resolveTopicDraft(draft, parseOptions);
	const topics = useJournal((state) => state.topics);
	// A topic may keep a name that an earlier version let it share.
	const isNameUnchanged = topics.get(topicId ?? '')?.name === topic.name;
	const usedNames = [...topics.values()]
		.filter(({ id }) => id !== topicId && !isNameUnchanged)
		.map(({ name }) => name);

	function updateDraft(changes: Partial<TopicDraft>): void {
		setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
	}

	function toggleField(fieldId: string): void {
		setExpandedFieldIds((ids) => toggleItem(ids, fieldId));
	}

	function revealNewField(fieldId: string): void {
		setAreErrorsVisible(false);
		setExpandedFieldIds([fieldId]);
	}

	function addField(): void {
		const field = createFieldDraft(createBlankField(createUuid()), parseOptions);
		// Removing the last field switches the one-tap entry on, which adding one undoes.
		const { hasOneTapEntry } = draft.fields.length === 0 ? initialDraft : draft;
		updateDraft({ fields: [...draft.fields, field], hasOneTapEntry });
		revealNewField(field.id);
	}

	function addFormula(): void {
		const formula = { id: createUuid(), name: '', tokens: [], unitText: '' };
		updateDraft({ formulas: [...draft.formulas, formula] });
		revealNewField(formula.id);
	}

	function validateForm(): readonly TopicDraftError[] {
		const errors = validateTopicDraft(draft, parseOptions, usedNames);
		if (errors.length === 0) return errors;
		setAreErrorsVisible(true);
		setExpandedFieldIds(errors.flatMap(({ fieldId }) => fieldId ?? []));
		return errors;
	}

	return {
		draft,
		topic,
		errors: areErrorsVisible ? validateTopicDraft(draft, parseOptions, usedNames) : [],
		hasChanges: JSON.stringify(draft) !== JSON.stringify(initialDraft),
		expandedFieldIds,
		updateDraft,
		toggleField,
		addField,
		addFormula,
		validateForm,
	};
}
