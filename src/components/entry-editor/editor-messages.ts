import { msg, plural } from '@lingui/core/macro';

import { describeParsedValue, formatParsedValue } from '@/components/entry/parsed-value-text';
import { describeValueError } from '@/components/entry/value-error-message';
import { getVisibleFields } from '@/domain/columns';
import type { NoteMatch } from '@/domain/entry-editor/note-matches';
import type { FieldState } from '@/domain/entry-editor/resolve-draft';
import type { DraftError } from '@/domain/entry-editor/validate-draft';
import { getTypeTraits } from '@/domain/fields/field-behavior';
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
	if (fieldNames.length === 0)
		return formatter.translate(msg`Add a note, or just save to count one more`);
	const template = createTranslatedTemplates(formatter).find(({ name }) => name === topic.name);
	if (!template?.fields.every(({ name }) => fieldNames.includes(name))) {
		return formatter.translate(msg`Write a note, and Tare fills in the values`);
	}
	const { exampleNote } = template;
	return formatter.translate(msg`Write a note, like “${exampleNote}”`);
}

export function getSaveLabel(formatter: Formatter, entryCount: number): string {
	const count = formatter.formatNumber(entryCount);
	return formatter.translate(
		msg`${plural(entryCount, { one: 'Save entry', other: `Save ${count} entries` })}`,
	);
}

export function describeDraftError(formatter: Formatter, error: DraftError): string {
	switch (error.code) {
		case 'empty':
			return formatter.translate(msg`Write a note, enter a value or add a photo.`);
		case 'note-too-long': {
			const maxLength = formatter.formatNumber(MAX_TEXT_LENGTH);
			return formatter.translate(msg`Shorten the note to ${maxLength} characters or fewer.`);
		}
		case 'time-out-of-range':
			return formatter.translate(msg`Choose a date from 1900 on.`);
		case 'time-in-future':
			return formatter.translate(msg`This time is in the future. Choose an earlier one.`);
		case 'invalid-value': {
			const { field } = error.state;
			const fieldName = field.name;
			if (error.cause.code === 'required')
				return formatter.translate(msg`${fieldName} is required.`);
			const errorMessage = describeValueError(formatter, field, error.cause);
			return formatter.translate(msg`${fieldName}: ${errorMessage}`);
		}
	}
}

/** Returns "18 g", or "6 lb → 2.72 kg" for a converted value. */
export function describeMatchValue(formatter: Formatter, match: NoteMatch): string {
	const { text, field, value, isConverted } = match;
	if (!getTypeTraits(field.type).canHaveUnit || typeof value !== 'number') {
		return formatValueText(formatter, field, value);
	}
	return isConverted
		? `${text} → ${joinValueAndUnit(formatDerivedValue(formatter, field, value))}`
		: formatParsedValue(field, value, formatter.locale);
}

/** Says where a field's value came from, if the user did not write exactly that value. */
export function describeValueSource(formatter: Formatter, state: FieldState): string | undefined {
	if (state.source === 'screenshot') return formatter.translate(msg`From the screenshot`);
	if (state.source === 'kept') return formatter.translate(msg`Kept from last time`);
	if (state.source === 'input') {
		return describeParsedValue(formatter, state.field, state.inputText, state.value);
	}
	if (!state.match?.isConverted) return undefined;
	const valueText = state.match.text;
	return formatter.translate(msg`Converted from ${valueText}`);
}
