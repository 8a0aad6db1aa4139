import { parseNote } from '@/domain/parser/parse-note';
import { validateTopic } from '@/domain/validate-topic';
import { validateValues } from '@tare/protocol/validate-values';

import { LONG_CONTENT_TOPIC } from './long-content';
import { SAMPLE_DATA_SETS } from './sample-data-sets';

describe.each(['year', '1000-entries', 'long-content'])('the %s data set', (name) => {
	const topics = SAMPLE_DATA_SETS[name].createTopics();

	test('has valid topics', () => {
		expect(topics.flatMap(({ template }) => validateTopic(template))).toEqual([]);
	});

	test('has valid values', () => {
		const errors = topics.flatMap(({ template, entries }) =>
			entries.flatMap(({ values }) => validateValues(template.fields, values)),
		);

		expect(errors).toEqual([]);
	});
});

test('generates the same year each time', () => {
	expect(SAMPLE_DATA_SETS.year.createTopics()).toEqual(SAMPLE_DATA_SETS.year.createTopics());
});

test('gives each entry of the year a note that agrees with its values', () => {
	const options = { locale: 'en-GB', referenceTime: new Date(2027, 0, 9) };

	for (const { template, entries } of SAMPLE_DATA_SETS.year.createTopics()) {
		for (const { values, note = '' } of entries) {
			expect(values).toMatchObject(parseNote(note, template.fields, options).values);
		}
	}
});

test('generates exactly the number of entries that a bulk data set names', () => {
	const topics = SAMPLE_DATA_SETS['1000-entries'].createTopics();

	expect(topics.flatMap(({ entries }) => entries)).toHaveLength(1000);
});

test('fills long content to the limits', () => {
	const { template, entries } = LONG_CONTENT_TOPIC;

	expect(template.name).toHaveLength(40);
	expect(template.fields).toHaveLength(20);
	expect(template.fields[0].name).toHaveLength(40);
	expect(entries[0].note).toHaveLength(2000);
});
