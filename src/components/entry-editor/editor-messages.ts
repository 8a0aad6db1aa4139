import { describeParsedValue, formatParsedValue } from '@/components/entry/parsed-value-text';
import { describeValueError } from '@/components/entry/value-error-message';
import { getVisibleFields } from '@/domain/columns';
import type { NoteMatch } from '@/domain/entry-editor/note-matches';
import type { FieldState } from '@/domain/entry-editor/resolve-draft';
import type { DraftError } from '@/domain/entry-editor/validate-draft';
import type { Formatter } from '@/domain/format/formatter';
import {
	formatDerivedValue,
	formatValueText,
	joinValueAndUnit,
} from '@/domain/format/value-format';
import { createTranslatedTemplates } from '@/domain/templates/translate-template';
import { MAX_TEXT_LENGTH } from '@tare/protocol/limits';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

/** Shows a sample note if `topic` has the name and the fields of a starter template. */
export function getNotePlaceholder(formatter: Formatter, topic: TopicSnapshot): string {
	const fieldNames = getVisibleFields(topic).map(({ name }) => name);
	if (fieldNames.length === 0) return 'Add a note, or just save to count one more';
	const template = createTranslatedTemplates(formatter).find(({ name }) => name === topic.name);
	return template?.fields.every(({ name }) => fieldNames.includes(name))
		? `Write a note, like “${template.exampleNote}”`
		: 'Write a note, and Tare fills in the values';
}

export function getSaveLabel(formatter: Formatter, entryCount: number): string {
	return entryCount === 1 ? 'Save entry' : `Save ${formatter.formatNumber(entryCount)} entries`;
}

export function describeDraftError(formatter: Formatter, error: DraftError): string {
	switch (error.code) {
		case 'empty':
			return 'Write a note, enter a value or add a photo.';
		case 'note-too-long':
			return `Shorten the note to ${formatter.formatNumber(MAX_TEXT_LENGTH)} characters or fewer.`;
		case 'time-out-of-range':
			return 'Choose a date from 1900 on.';
		case 'time-in-future':
			return 'This time is in the future. Choose an earlier one.';
		case 'invalid-value': {
			const { field } = error.state;
			if (error.cause.code === 'required') return `${field.name} is required.`;
			return `${field.name}: ${describeValueError(formatter, field, error.cause)}`;
		}
	}
}

/** Returns "18 g", or "6 lb → 2.72 kg" for a converted value. */
export function describeMatchValue(formatter: Formatter, match: NoteMatch): string {
	const { text, field, value, isConverted } = match;
	if (field.type !== 'number' || typeof value !== 'number') {
		return formatValueText(formatter, field, value);
	}
	return isConverted
		? `${text} → ${joinValueAndUnit(formatDerivedValue(formatter, field, value))}`
		: formatParsedValue(field, value, formatter.locale);
}

/** Says where a field's value came from, if the user did not write exactly that value. */
export function describeValueSource(formatter: Formatter, state: FieldState): string | undefined {
	if (state.source === 'screenshot') return 'From the screenshot';
	if (state.source === 'kept') return 'Kept from last time';
	if (state.source === 'input') {
		return describeParsedValue(state.field, state.inputText, state.value, formatter.locale);
	}
	return state.match?.isConverted ? `Converted from ${state.match.text}` : undefined;
}
