import { buildEntry, buildField, buildTopic, buildValues } from '@test/support/builders';
import { createDraftEditor } from '@test/support/draft-editor';

import { getKeptValues, getRepeatedValues, listTextSuggestions } from './field-history';

const beanField = buildField({ name: 'Bean', type: 'text', shouldPrefill: true });
const topic = buildTopic({ fields: [buildField({ name: 'Dose' }), beanField] });
const entries = [{ Dose: 18 }, { Bean: 'Guji' }, { Bean: 'Huila' }, { Bean: 'guji' }].map(
	(values) => buildEntry(topic, values),
);

test('keeps the last value of only the fields that ask for it', () => {
	expect(getKeptValues(entries, topic.fields)).toEqual(buildValues(topic, { Bean: 'Guji' }));
});

test.each([
	['', ['Guji', 'Huila']],
	['hu', ['Huila']],
	['Guji', ['Huila']],
	['GUJI', ['Guji']],
	['Kiambu', []],
])('suggests earlier values for the input %p', (inputText, expected) => {
	expect(listTextSuggestions(entries, beanField, inputText)).toEqual(expected);
});

describe('in a topic whose entries are named', () => {
	const namedTopic = buildTopic({
		fields: [
			{ ...beanField, isEntryName: true },
			buildField({ name: 'Grind', shouldPrefill: true }),
		],
	});
	const history = [
		{ Bean: 'Guji', Grind: 13 },
		{ Bean: 'Huila', Grind: 9 },
	].map((values) => buildEntry(namedTopic, values));

	function createEditor() {
		return createDraftEditor(namedTopic, { kept: { Bean: 'Guji', Grind: 13 }, history });
	}

	test('keeps no value of another name', () => {
		const newestEntry = buildEntry(namedTopic, { Bean: 'Nyeri' });

		expect(getKeptValues([newestEntry, ...history], namedTopic.fields)).toEqual(
			newestEntry.values,
		);
	});

	test.each([
		['huila', 9],
		['Nyeri', undefined],
		['', undefined],
	])('the name %p brings the grind %p', (name, expectedGrind) => {
		const editor = createEditor();

		editor.setInputText('Bean', name);

		expect(editor.values.Grind).toBe(expectedGrind);
	});

	test('a kept value that was emptied stays empty under another name', () => {
		const editor = createEditor();

		editor.setInputText('Grind', '');
		editor.setInputText('Bean', 'Huila');

		expect(editor.values.Grind).toBeUndefined();
	});

	test('repeats the name of an entry even if it is not kept', () => {
		const fields = [{ ...namedTopic.fields[0], shouldPrefill: false }];

		expect(getRepeatedValues(history[1], fields)).toEqual(
			buildValues(namedTopic, { Bean: 'Huila' }),
		);
	});
});
