import type { EntryDraft } from '@/domain/entry-draft';
import type { DraftContext } from '@/domain/entry-editor/draft-context';
import { setInputText } from '@/domain/entry-editor/edit-draft';
import type { ResolvedDraft } from '@/domain/entry-editor/resolve-draft';
import { splitDraft, updatePart } from '@/domain/entry-editor/split-draft';
import { formatFieldInput } from '@/domain/parser/field-input';
import type { FieldValues } from '@tare/protocol/field';

type ValueMapper = (values: FieldValues) => FieldValues;

function mapEntryValues(
	draft: EntryDraft,
	resolvedDraft: ResolvedDraft,
	mapValues: ValueMapper,
): EntryDraft {
	const values = mapValues(resolvedDraft.values);
	let mappedDraft: EntryDraft = {
		...draft,
		initialValues: mapValues(draft.initialValues),
		screenshotValues: mapValues(draft.screenshotValues),
	};
	for (const { field, value: previousValue } of resolvedDraft.fieldStates) {
		const value = values[field.id];
		if (value === previousValue) continue;
		const text = value === undefined ? '' : formatFieldInput(field, value, draft.locale);
		mappedDraft = setInputText(mappedDraft, resolvedDraft, field, text);
	}
	return mappedDraft;
}

/**
 * Returns a draft whose entries have `mapValues` of the values that they have in `context`. The
 * note stays as typed, so each changed value is entered in the form, which takes precedence.
 */
export function mapDraftValues(
	draft: EntryDraft,
	context: DraftContext,
	mapValues: ValueMapper,
): EntryDraft {
	const { resolvedDraft, parts } = splitDraft(draft, context);
	if (parts.length === 0) return mapEntryValues(draft, resolvedDraft, mapValues);
	return parts.reduce(
		(mappedDraft, part) =>
			updatePart(mappedDraft, part, (partDraft) =>
				mapEntryValues(partDraft, part.resolvedDraft, mapValues),
			),
		draft,
	);
}
