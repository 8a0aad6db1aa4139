import type { TopicInput } from '@/domain/topic';
import type { TopicDraftError } from '@/domain/topic-editor/topic-draft';
import { MAX_ALIAS_COUNT, MAX_FIELD_COUNT, MAX_NAME_LENGTH } from '@tare/protocol/limits';

import { getFieldTitle } from './field-types';

type InputName = 'name' | 'fields' | 'unit' | 'aliases' | 'min' | 'max' | 'operands';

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
	'no-visible-field': { inputName: 'fields', message: 'Add a field, or show a hidden one.' },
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
	'invalid-calculation': {
		inputName: 'operands',
		message:
			'Choose two number or duration fields. To add or subtract, they need the same unit.',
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

/** Says where an error is, since its input may be scrolled out of view. */
export function describeErrorLocation(
	{ code, fieldId }: TopicDraftError,
	topic: TopicInput,
): string {
	const field = [...topic.fields, ...topic.calculatedFields].find(({ id }) => id === fieldId);
	if (field) return `Check “${getFieldTitle(field)}”.`;
	const { inputName, message } = ERROR_DISPLAYS[code];
	return inputName === 'name' ? 'Check the topic’s name.' : message;
}
