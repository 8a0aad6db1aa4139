import { randomUUID } from 'node:crypto';

import { parseNote } from '@/domain/parser/parse-note';
import { copyTopicSnapshot } from '@/domain/revise-topic';
import { validateTopic } from '@/domain/validate-topic';
import { topicDefinitionSchema } from '@tare/protocol/topic-snapshot';
import { createTestFormatter } from '@test/support/test-formatter';

import { createTopicTemplates } from './topic-templates';
import { createTranslatedTemplates, translateTemplate } from './translate-template';

/** Text values differ between languages, so only their presence is kept. */
function readValues(note, { fields }, locale) {
	const { values } = parseNote(note, fields, { locale, referenceTime: new Date(2027, 0, 9) });
	return Object.fromEntries(
		Object.entries(values).map(([id, value]) => [
			id,
			typeof value === 'string' ? 'text' : value,
		]),
	);
}

test('leaves the English templates unchanged', () => {
	const formatter = createTestFormatter();

	expect(createTranslatedTemplates(formatter)).toEqual(createTopicTemplates(formatter));
});

describe.each(['de-DE', 'es-ES', 'fr-FR'])('%s', (locale) => {
	const formatter = createTestFormatter({ locale, language: locale.slice(0, 2) });
	const templates = ['metric', 'uk', 'us'].flatMap((measurementSystem) =>
		createTopicTemplates({ ...formatter, measurementSystem }),
	);
	const translatedTemplates = templates.map((template) =>
		translateTemplate(template, formatter.translate),
	);

	test('every template gives a valid topic', () => {
		const errors = translatedTemplates.flatMap((template) =>
			validateTopic(topicDefinitionSchema.parse(copyTopicSnapshot(template, randomUUID))),
		);

		expect(errors).toEqual([]);
	});

	test('every example note gives the values of the English one', () => {
		const readExamples = (list, noteLocale) =>
			list.map((template) => [
				template.key,
				readValues(template.exampleNote, template, noteLocale),
			]);

		expect(readExamples(translatedTemplates, locale)).toEqual(readExamples(templates, 'en-US'));
	});

	test('English field names fill a translated template', () => {
		const template = translatedTemplates.find(({ key }) => key === 'espresso');

		expect(readValues('rating 8, grind 7', template, locale)).toEqual({ Rating: 8, Grind: 7 });
	});
});
