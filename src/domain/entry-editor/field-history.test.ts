import { buildEntry, buildField, buildTopic, buildValues } from '@test/support/builders';

import { getKeptValues, listTextSuggestions } from './field-history';

const beanField = buildField({ name: 'Bean', type: 'text', shouldPrefill: true });
const topic = buildTopic({ fields: [buildField({ name: 'Dose' }), beanField] });
const entries = [{ Dose: 18 }, { Bean: 'Guji' }, { Bean: 'Huila' }, { Bean: 'Guji' }].map(
	(values) => buildEntry(topic, values),
);

test('keeps the last value of only the fields that ask for it', () => {
	expect(getKeptValues(entries, topic)).toEqual(buildValues(topic, { Bean: 'Guji' }));
});

test.each([
	['', ['Guji', 'Huila']],
	['hu', ['Huila']],
	['Guji', ['Huila']],
	['Kiambu', []],
])('suggests earlier values for the input %p', (inputText, expected) => {
	expect(listTextSuggestions(entries, beanField, inputText)).toEqual(expected);
});
