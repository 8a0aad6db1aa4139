import { defineField } from '@/domain/templates/template-fields';
import { createTopicTemplates } from '@/domain/templates/topic-templates';
import { buildTopic } from '@test/support/builders';

import {
	createBlankField,
	createBlankTopic,
	createTopicDraft,
	resolveTopicDraft,
	updateFieldDraft,
	validateTopicDraft,
} from './topic-draft';

const OPTIONS = { locale: 'en-GB', referenceTime: new Date(2027, 0, 9) };

function buildDraft(fieldChanges, field = defineField('Weight', 'number')) {
	const draft = createTopicDraft(
		buildTopic({ fields: [field], headlineFieldIds: [field.id] }),
		OPTIONS,
	);
	return { ...draft, fields: [{ ...draft.fields[0], ...fieldChanges }] };
}

function resolveField(fieldChanges, field) {
	return resolveTopicDraft(buildDraft(fieldChanges, field), OPTIONS).fields[0];
}

test.each(['en-GB', 'de-DE'])('an unedited draft resolves to its topic under %s', (locale) => {
	const templates = createTopicTemplates({
		locale,
		measurementSystem: 'us',
		temperatureUnit: '°F',
	});

	const resolvedTopics = templates.map((template) =>
		resolveTopicDraft(createTopicDraft(template, { ...OPTIONS, locale }), {
			...OPTIONS,
			locale,
		}),
	);

	expect(resolvedTopics).toEqual(templates);
});

test('stores a typed regional unit with its region', () => {
	expect(resolveField({ unitText: 'gallons' }).unit).toBe('UK gal');
});

test('leaves a unit that was not edited as it is', () => {
	expect(resolveField({}, defineField('Fuel', 'number', { unit: 'gal' })).unit).toBe('gal');
});

test('converts a limit to the unit of the field', () => {
	expect(resolveField({ unitText: 'kg', minText: '500 g' }).min).toBe(0.5);
});

test('converts the saved limits when the unit changes', () => {
	const field = defineField('Water', 'number', { unit: '°C', min: 0, max: 100 });

	expect(resolveField({ unitText: '°F' }, field)).toMatchObject({ min: 32, max: 212 });
});

test('keeps a minimum of zero when the unit changes to one that does not convert', () => {
	const field = defineField('Alkalinity', 'number', { unit: 'dKH', min: 0 });

	expect(resolveField({ unitText: 'drops' }, field).min).toBe(0);
});

test('keeps a limit whose unit would read as part of the number', () => {
	expect(resolveField({}, defineField('Gap', 'number', { unit: '1/8', max: 5 })).max).toBe(5);
});

test('stores a duration limit in seconds', () => {
	expect(resolveField({ type: 'duration', maxText: '1h 30m' }).max).toBe(5400);
});

test('a text field has no unit or limits', () => {
	expect(resolveField({ type: 'text', unitText: 'g', minText: '1' })).toEqual(
		defineField('Weight', 'text'),
	);
});

test('splits aliases at commas, without blanks or repeats', () => {
	expect(resolveField({ aliasText: ' in, shot time,, in ,' }).aliases).toEqual([
		'in',
		'shot time',
	]);
});

test('removes a hidden field from the headline', () => {
	expect(resolveTopicDraft(buildDraft({ isHidden: true }), OPTIONS).headlineFieldIds).toEqual([]);
});

test.each([
	['min-unreadable', { minText: 'heavy' }],
	['max-unreadable', { unitText: 'kg', maxText: '5 km' }],
	['min-above-max', { minText: '-1', maxText: '-2' }],
	['invalid-scale', { isScale: true, minText: '0', maxText: '11' }],
	['invalid-scale', { isScale: true, minText: '0.5', maxText: '5' }],
	['choice-too-long', { type: 'text', choiceText: 'a'.repeat(41) }],
])('reports %s', (code, fieldChanges) => {
	expect(validateTopicDraft(buildDraft(fieldChanges), OPTIONS)).toEqual([
		{ code, fieldId: 'Weight' },
	]);
});

test('a blank topic takes a colour that is not in use', () => {
	expect(createBlankTopic('field', [buildTopic({ color: 'orange' })]).color).toBe('rose');
});

test.each([
	['Drunk', 'ml', 'amount'],
	['Odometer', 'km', 'meter'],
	['Weight', 'kg', undefined],
])('a new field %p in %p gets the meaning %p', (name, unitText, expectedMeaning) => {
	expect(resolveField({ name, unitText }, createBlankField('field')).meaning).toBe(
		expectedMeaning,
	);
});

test('a saved level stays one, whatever its name suggests', () => {
	expect(resolveField({}, defineField('Distance', 'number')).meaning).toBeUndefined();
});

test('a duration cannot be a meter', () => {
	expect(resolveField({ type: 'duration', meaning: 'meter' }).meaning).toBeUndefined();
});

test('reads one choice per line, without blanks or repeats', () => {
	const field = resolveField({ type: 'text', choiceText: ' Kenya, AA\n\nGuji\nguji' });

	expect(field.choices).toEqual(['Kenya, AA', 'Guji']);
});

test('a field that starts to name the entry replaces the one that did', () => {
	const fields = [{ id: 'bean', isEntryName: true }, { id: 'roaster' }];

	expect(updateFieldDraft(fields, 'roaster', { isEntryName: true })).toMatchObject([
		{ isEntryName: false },
		{ isEntryName: true },
	]);
});

describe('the one-tap entry', () => {
	function buildOneTapDraft(fieldChanges) {
		return { ...buildDraft(fieldChanges), hasOneTapEntry: true };
	}

	test('is stored in the unit of its field', () => {
		const draft = buildOneTapDraft({ unitText: 'l', oneTapInput: '250 ml' });

		expect(resolveTopicDraft(draft, OPTIONS).oneTapValues).toEqual({ Weight: 0.25 });
	});

	test.each([
		['lacks a required value', { required: true }],
		['has an unreadable value', { oneTapInput: 'some' }],
		['exceeds a limit', { oneTapInput: '6', maxText: '5' }],
	])('is invalid if it %s', (_description, fieldChanges) => {
		expect(validateTopicDraft(buildOneTapDraft(fieldChanges), OPTIONS)).toEqual([
			{ code: 'invalid-one-tap-entry' },
		]);
	});
});
