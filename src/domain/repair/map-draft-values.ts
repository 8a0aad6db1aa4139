import type { EntryDraft } from '@/domain/entry-draft';
import { setInputText } from '@/domain/entry-editor/edit-draft';
import { resolveDraft } from '@/domain/entry-editor/resolve-draft';
import { formatFieldInput } from '@/domain/parser/field-input';
import type { FieldDef, FieldValues } from '@tare/protocol/field';

/**
 * Returns a draft that resolves to `mapValues` of what `draft` resolves to with `fields`. The note
 * stays as typed, so each changed value is entered in the form, which takes precedence.
 */
export function mapDraftValues(
	draft: EntryDraft,
	fields: readonly FieldDef[],
	mapValues: (values: FieldValues) => FieldValues,
): EntryDraft {
	const resolvedDraft = resolveDraft(draft, fields);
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
