import { getVisibleFields } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import { MINUTE_MS } from '@/domain/time';
import { validateEntryValues } from '@/domain/validate-entry';
import type { FieldValues } from '@tare/protocol/field';
import { MAX_TEXT_LENGTH, MIN_TIMESTAMP } from '@tare/protocol/limits';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';
import type { ValueError } from '@tare/protocol/validate-values';

import type { FieldState, ResolvedDraft } from './resolve-draft';

export type DraftError =
	| { readonly code: 'empty' | 'note-too-long' | 'time-out-of-range' | 'time-in-future' }
	| { readonly code: 'invalid-value'; readonly state: FieldState; readonly cause: ValueError };

/** The input that has the keyboard. */
export type ActiveInput =
	{ readonly kind: 'note' | 'none' } | { readonly kind: 'field'; readonly fieldId: string };

interface ValidationContext {
	readonly topic: TopicSnapshot;
	readonly savedEntry?: Entry;
	readonly currentTime: number;
}

/** A screen's `currentTime` is up to a minute old, and the time picker keeps the seconds. */
const FUTURE_TOLERANCE_MS = 2 * MINUTE_MS;

/** Whether an entry of `topic` counts without any content: it has no fields, or one tap saves none. */
function allowsEmptyEntry(topic: TopicSnapshot): boolean {
	const oneTapValues = 'formulas' in topic ? topic.oneTapValues : undefined;
	const hasEmptyOneTapEntry =
		oneTapValues !== undefined && Object.keys(oneTapValues).length === 0;
	return hasEmptyOneTapEntry || getVisibleFields(topic).length === 0;
}

function listValueErrors(
	{ fieldStates, values }: ResolvedDraft,
	savedValues?: FieldValues,
): DraftError[] {
	const fields = fieldStates.map(({ field }) => field);
	const fieldErrors = validateEntryValues(fields, values, savedValues);
	return fieldStates.flatMap((state) => {
		const { field, value, inputText } = state;
		const isUnreadable = value === undefined && inputText.trim() !== '';
		const cause: ValueError | undefined = isUnreadable
			? { code: 'invalid-type', expectedType: field.type }
			: fieldErrors.find(({ fieldId }) => fieldId === field.id);
		return cause ? [{ code: 'invalid-value', state, cause }] : [];
	});
}

/** Returns everything that blocks saving `draft`. */
export function validateDraft(
	draft: EntryDraft,
	resolvedDraft: ResolvedDraft,
	{ topic, savedEntry, currentTime }: ValidationContext,
): DraftError[] {
	const { note, photoFileName } = draft;
	const { measuredAt = draft.writtenAt } = resolvedDraft;
	const errors = listValueErrors(resolvedDraft, savedEntry?.values);
	if (note.length > MAX_TEXT_LENGTH) errors.push({ code: 'note-too-long' });
	if (measuredAt < MIN_TIMESTAMP) errors.push({ code: 'time-out-of-range' });
	// A saved time passes, because the clock may have been set back since.
	const isNewTime = draft.measuredAt !== undefined && measuredAt !== savedEntry?.measuredAt;
	if (isNewTime && measuredAt > currentTime + FUTURE_TOLERANCE_MS) {
		errors.push({ code: 'time-in-future' });
	}
	const hasValues = Object.keys(resolvedDraft.values).length > 0;
	const isEmpty = !hasValues && note.trim() === '' && !photoFileName;
	if (isEmpty && !allowsEmptyEntry(topic)) errors.push({ code: 'empty' });
	return errors;
}

/**
 * Returns whether further typing may resolve `error`, as "1" becomes "120". The editor shows such
 * an error only after an attempt to save.
 */
export function isProvisionalError(
	error: DraftError,
	draft: EntryDraft,
	activeInput: ActiveInput,
): boolean {
	if (error.code !== 'invalid-value') return error.code === 'empty';
	const { state, cause } = error;
	if (cause.code === 'required') return true;
	if (cause.code !== 'below-min' && cause.code !== 'invalid-type') return false;
	if (activeInput.kind === 'field') return activeInput.fieldId === state.field.id;
	return activeInput.kind === 'note' && state.match?.end === draft.note.length;
}

export function findValueError(
	errors: readonly DraftError[],
	fieldId: string,
): ValueError | undefined {
	return errors
		.filter((error) => error.code === 'invalid-value')
		.find(({ state }) => state.field.id === fieldId)?.cause;
}
