import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { MAX_SCALE_VALUE_COUNT } from '@/domain/fields/field-behavior';
import type { Formatter } from '@/domain/format/formatter';
import type { TopicInput } from '@/domain/topic';
import type { TopicDraftError } from '@/domain/topic-editor/topic-draft';
import {
	MAX_ALIAS_COUNT,
	MAX_CHOICE_COUNT,
	MAX_FIELD_COUNT,
	MAX_NAME_LENGTH,
} from '@tare/protocol/limits';

import { getFieldTitle } from './field-types';

type InputName =
	| 'name'
	| 'fields'
	| 'unit'
	| 'aliases'
	| 'min'
	| 'max'
	| 'scale'
	| 'choices'
	| 'formula'
	| 'one-tap';

interface ErrorDisplay {
	/** The input under which the message appears. */
	readonly inputName: InputName;
	readonly message: MessageDescriptor;
}

const MAX_SCALE_SPAN = MAX_SCALE_VALUE_COUNT - 1;
const LENGTH_MESSAGE = msg`Use ${MAX_NAME_LENGTH} characters or fewer.`;
const LIMIT_MESSAGE = msg`Enter a value for this field, or leave it empty.`;

const ERROR_DISPLAYS: Readonly<Record<TopicDraftError['code'], ErrorDisplay>> = {
	'name-missing': { inputName: 'name', message: msg`Enter a name.` },
	'name-too-long': { inputName: 'name', message: LENGTH_MESSAGE },
	'name-duplicated': { inputName: 'name', message: msg`Another field has this name.` },
	'topic-name-used': {
		inputName: 'name',
		message: msg`You already have a topic with this name.`,
	},
	'too-many-fields': {
		inputName: 'fields',
		message: msg`A topic can have up to ${MAX_FIELD_COUNT} fields.`,
	},
	'unit-too-long': { inputName: 'unit', message: LENGTH_MESSAGE },
	'alias-too-long': {
		inputName: 'aliases',
		message: msg`Keep each alias to ${MAX_NAME_LENGTH} characters or fewer.`,
	},
	'too-many-aliases': {
		inputName: 'aliases',
		message: msg`Use ${MAX_ALIAS_COUNT} aliases or fewer.`,
	},
	'min-above-max': { inputName: 'min', message: msg`The minimum is above the maximum.` },
	'min-unreadable': { inputName: 'min', message: LIMIT_MESSAGE },
	'max-unreadable': { inputName: 'max', message: LIMIT_MESSAGE },
	'invalid-scale': {
		inputName: 'scale',
		message: msg`A scale needs a whole min and max, at most ${MAX_SCALE_SPAN} apart.`,
	},
	'choice-too-long': {
		inputName: 'choices',
		message: msg`Keep each choice to ${MAX_NAME_LENGTH} characters or fewer.`,
	},
	'too-many-choices': {
		inputName: 'choices',
		message: msg`Use ${MAX_CHOICE_COUNT} choices or fewer.`,
	},
	'too-many-entry-names': {
		inputName: 'fields',
		message: msg`Only one field can name the entry.`,
	},
	'formula-incomplete': {
		inputName: 'formula',
		message: msg`Finish the formula. It needs a field, a sign between values, and closed brackets.`,
	},
	'formula-field-missing': {
		inputName: 'formula',
		message: msg`The formula uses a field that was removed, or is no longer a number or duration.`,
	},
	'formula-mixed-units': {
		inputName: 'formula',
		message: msg`Values need the same unit to be added or subtracted.`,
	},
	'invalid-one-tap-entry': {
		inputName: 'one-tap',
		message: msg`Check the one-tap entry. It needs every required value, within its limits.`,
	},
};

function findErrorDisplay(
	errors: readonly TopicDraftError[],
	inputName: InputName,
	fieldId: string | undefined,
): ErrorDisplay | undefined {
	return errors
		.filter((error) => error.fieldId === fieldId)
		.map(({ code }) => ERROR_DISPLAYS[code])
		.find((display) => display.inputName === inputName);
}

export function hasInputError(
	errors: readonly TopicDraftError[],
	inputName: InputName,
	fieldId?: string,
): boolean {
	return findErrorDisplay(errors, inputName, fieldId) !== undefined;
}

/** Returns the message for one input of the field `fieldId`, or of the topic itself. */
export function findErrorMessage(
	{ translate }: Formatter,
	errors: readonly TopicDraftError[],
	inputName: InputName,
	fieldId?: string,
): string | undefined {
	const display = findErrorDisplay(errors, inputName, fieldId);
	return display && translate(display.message);
}

export function getErrorMessage(code: TopicDraftError['code']): MessageDescriptor {
	return ERROR_DISPLAYS[code].message;
}

/** Says where an error is and what causes it, since its input may be scrolled out of view. */
export function describeError(
	formatter: Formatter,
	{ code, fieldId }: TopicDraftError,
	topic: TopicInput,
): string {
	const { inputName, message } = ERROR_DISPLAYS[code];
	const errorMessage = formatter.translate(message);
	const field = [...topic.fields, ...topic.formulas].find(({ id }) => id === fieldId);
	if (field) {
		const fieldName = getFieldTitle(formatter, field);
		return formatter.translate(msg`Check “${fieldName}”. ${errorMessage}`);
	}
	return inputName === 'name'
		? formatter.translate(msg`Check the topic’s name. ${errorMessage}`)
		: errorMessage;
}
