import { restrictTopic } from '@/domain/sharing/create-shared-entry';
import { defineField } from '@/domain/templates/template-fields';
import { createTopicTemplates } from '@/domain/templates/topic-templates';
import { TEST_LOCALE_SETTINGS } from '@test/fakes/fake-system';
import { buildTopic } from '@test/support/builders';

import { inferSharedMeanings } from './infer-shared-meanings';

const templates = createTopicTemplates(TEST_LOCALE_SETTINGS);

function receiveTopic(topic) {
	const fieldIds = topic.fields.map(({ id }) => id);
	return inferSharedMeanings(restrictTopic(topic, fieldIds), templates);
}

function listMeanings({ fields }) {
	return fields.map(({ meaning = 'level', isEntryName }) => (isEntryName ? 'name' : meaning));
}

test.each(templates)('a shared $name topic gets the meanings of its template', (template) => {
	expect(listMeanings(receiveTopic(template))).toEqual(listMeanings(template));
});

test('a renamed template is recognised by its fields', () => {
	const topic = { ...templates.find(({ key }) => key === 'fuel'), name: 'The van' };

	expect(listMeanings(receiveTopic(topic))).toEqual(['meter', 'amount', 'amount', 'name']);
});

test('any other field gets the meaning that its name and unit suggest', () => {
	const fields = [
		defineField('Gas meter', 'number', { unit: 'm³' }),
		defineField('Cost', 'number'),
		defineField('Outside', 'number', { unit: '°C' }),
	];

	expect(listMeanings(receiveTopic(buildTopic({ fields })))).toEqual([
		'meter',
		'amount',
		'level',
	]);
});
