import type { Entry } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';

import { removeAddedGrants } from './draft-audience';

export type DraftLocale = Pick<EntryDraft, 'locale' | 'language'>;
type DraftOrigin = DraftLocale & Pick<EntryDraft, 'id' | 'topicId' | 'initialValues' | 'writtenAt'>;

export function createNewDraft(origin: DraftOrigin): EntryDraft {
	return {
		...origin,
		isNew: true,
		note: '',
		reassignments: [],
		inputTexts: {},
		screenshotValues: {},
	};
}

/** Returns a draft that resolves to exactly `entry.values`, whatever the entry's note says. */
export function createEditDraft(entry: Entry, { locale, language }: DraftLocale): EntryDraft {
	const { id, topicId, values, rawText = '', photoFileName, measuredAt, createdAt } = entry;
	const origin = { id, topicId, initialValues: values, writtenAt: createdAt, locale, language };
	return {
		...createNewDraft(origin),
		isNew: false,
		note: rawText,
		photoFileName,
		measuredAt,
		replacedMeterIds: entry.replacedMeterIds,
	};
}

/** Prepares a stored draft for editing. Its time is when it was written, no longer "Now". */
export function restoreDraft(draft: EntryDraft): EntryDraft {
	return {
		...draft,
		restoredNote: draft.isNew ? draft.note : undefined,
		// The user may since have unpaired a recipient or left a community.
		audienceEdit: draft.audienceEdit && removeAddedGrants(draft.audienceEdit),
	};
}
