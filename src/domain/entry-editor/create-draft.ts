import { getVisibleFields } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import type { Topic } from '@/domain/topic';

import { removeAddedGrants } from './draft-audience';
import { readNote } from './note-matches';

type DraftOrigin = Pick<EntryDraft, 'id' | 'topicId' | 'initialValues' | 'writtenAt' | 'locale'>;

export function createNewDraft(origin: DraftOrigin): EntryDraft {
	return {
		...origin,
		isNew: true,
		note: '',
		reassignments: [],
		inputTexts: {},
		screenshotValues: {},
		pinnedFieldIds: [],
	};
}

/** Returns a draft that resolves to exactly `entry.values`, whatever the entry's note says. */
export function createEditDraft(entry: Entry, topic: Topic, locale: string): EntryDraft {
	const { id, topicId, values, rawText = '', photoFileName, measuredAt, createdAt } = entry;
	const draft = {
		...createNewDraft({ id, topicId, initialValues: values, writtenAt: createdAt, locale }),
		isNew: false,
		note: rawText,
		photoFileName,
		measuredAt,
		replacedMeterIds: entry.replacedMeterIds,
	};
	const { matches } = readNote(draft, getVisibleFields(topic));
	return {
		...draft,
		pinnedFieldIds: Object.keys(values).filter(
			(fieldId) =>
				matches.find(({ field }) => field.id === fieldId)?.value !== values[fieldId],
		),
		reassignments: matches
			.filter(({ field }) => values[field.id] === undefined)
			.map(({ text, occurrenceIndex }) => ({ text, occurrenceIndex })),
	};
}

/** Prepares a stored draft for editing. Its time is when it was written, no longer "Now". */
export function restoreDraft(draft: EntryDraft): EntryDraft {
	return {
		...draft,
		measuredAt: draft.measuredAt ?? draft.writtenAt,
		// The user may since have unpaired a recipient or left a community.
		audienceEdit: draft.audienceEdit && removeAddedGrants(draft.audienceEdit),
	};
}
