import { MAX_SCALE_VALUE_COUNT } from '@/domain/fields/field-behavior';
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
	readonly message: string;
}

const LENGTH_MESSAGE = `Use ${MAX_NAME_LENGTH} characters or fewer.`;
const LIMIT_MESSAGE = 'Enter a value for this field, or leave it empty.';

const ERROR_DISPLAYS: Readonly<Record<TopicDraftError['code'], ErrorDisplay>> = {
	'name-missing': { inputName: 'name', message: 'Enter a name.' },
	'name-too-long': { inputName: 'name', message: LENGTH_MESSAGE },
	'name-duplicated': { inputName: 'name', message: 'Another field has this name.' },
	'topic-name-used': { inputName: 'name', message: 'You already have a topic with this name.' },
	'too-many-fields': {
		inputName: 'fields',
		message: `A topic can have up to ${MAX_FIELD_COUNT} fields.`,
	},
	'unit-too-long': { inputName: 'unit', message: LENGTH_MESSAGE },
	'alias-too-long': {
		inputName: 'aliases',
		message: `Keep each alias to ${MAX_NAME_LENGTH} characters or fewer.`,
	},
	'too-many-aliases': {
		inputName: 'aliases',
		message: `Use ${MAX_ALIAS_COUNT} aliases or fewer.`,
	},
	'min-above-max': { inputName: 'min', message: 'The minimum is above the maximum.' },
	'min-unreadable': { inputName: 'min', message: LIMIT_MESSAGE },
	'max-unreadable': { inputName: 'max', message: LIMIT_MESSAGE },
	'invalid-scale': {
		inputName: 'scale',
		message: `A scale needs a whole min and max, at most ${MAX_SCALE_VALUE_COUNT - 1} apart.`,
	},
	'choice-too-long': {
		inputName: 'choices',
		message: `Keep each choice to ${MAX_NAME_LENGTH} characters or fewer.`,
	},
	'too-many-choices': {
		inputName: 'choices',
		message: `Use ${MAX_CHOICE_COUNT} choices or fewer.`,
	},
	'too-many-entry-names': { inputName: 'fields', message: 'Only one field can name the entry.' },
	'formula-incomplete': {
		inputName: 'formula',
		message:
			'Finish the formula. It needs a field, a sign between values, and closed brackets.',
	},
	'formula-field-missing': {
		inputName: 'formula',
		message: 'The formula uses a field that was removed, or is no longer a number or duration.',
	},
	'formula-mixed-units': {
		inputName: 'formula',
		message: 'Values need the same unit to be added or subtracted.',
	},
	'invalid-one-tap-entry': {
		inputName: 'one-tap',
		message: 'Check the one-tap entry. It needs every required value, within its limits.',
	},
};

/** Returns the message for one input of the field `fieldId`, or of the topic itself. */
export function findErrorMessage(
	errors: readonly TopicDraftError[],
	inputName: InputName,
	fieldId?: string,
): string | undefined {
	return errors
		.filter((error) => error.fieldId === fieldId)
		.map(({ code }) => ERROR_DISPLAYS[code])
		.find((display) => display.inputName === inputName)?.message;
}

export function getErrorMessage(code: TopicDraftError['code']): string {
	return ERROR_DISPLAYS[code].message;
}

/** Says where an error is and what causes it, since its input may be scrolled out of view. */
export function describeError({ code, fieldId }: TopicDraftError, topic: TopicInput): string {
	const { inputName, message } = ERROR_DISPLAYS[code];
	const field = [...topic.fields, ...topic.formulas].find(({ id }) => id === fieldId);
	if (field) return `Check “${getFieldTitle(field)}”. ${message}`;
	return inputName === 'name' ? `Check the topic’s name. ${message}` : message;
}
