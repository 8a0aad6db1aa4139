import { randomUUID } from 'node:crypto';

import { parseNote } from '@/domain/parser/parse-note';
import { copyTopicSnapshot } from '@/domain/revise-topic';
import { validateTopic } from '@/domain/validate-topic';
import { topicSnapshotSchema } from '@tare/protocol/topic-snapshot';
import { TEST_LOCALE_SETTINGS } from '@test/fakes/fake-system';

import { createTopicTemplates } from './topic-templates';

const US_SETTINGS = {
	...TEST_LOCALE_SETTINGS,
	locale: 'en-US',
	measurementSystem: 'us',
	temperatureUnit: '°F',
};

test.each([...createTopicTemplates(TEST_LOCALE_SETTINGS), ...createTopicTemplates(US_SETTINGS)])(
	'$name gives a valid topic',
	(template) => {
		const topic = topicSnapshotSchema.parse(copyTopicSnapshot(template, randomUUID));

		expect(validateTopic(topic)).toEqual([]);
	},
);

test.each([
	['Espresso', { Dose: 18, Yield: 40, Time: 27 }, TEST_LOCALE_SETTINGS],
	['Pour-over', { Coffee: 15, Water: 250, Time: 190 }, TEST_LOCALE_SETTINGS],
	['Running', { Distance: 8, Time: 2590, 'Heart rate': 152 }, TEST_LOCALE_SETTINGS],
	['Running', { Distance: 5, Time: 2590, 'Heart rate': 152 }, US_SETTINGS],
	['Lifting', { Sets: 3, Reps: 8, Weight: 135, RPE: 8 }, US_SETTINGS],
	['Blood pressure', { Systolic: 121, Diastolic: 78, Pulse: 64 }, TEST_LOCALE_SETTINGS],
	['Body weight', { Weight: 163, 'Body fat': 19 }, US_SETTINGS],
	['Meals', { Calories: 620, Protein: 38, Carbs: 55 }, TEST_LOCALE_SETTINGS],
	['Sleep', { Duration: 26_400, 'Wake-ups': 2, Quality: 8 }, TEST_LOCALE_SETTINGS],
	['Aquarium', { pH: 8.1, Alkalinity: 9, Nitrate: 5 }, TEST_LOCALE_SETTINGS],
	['Plants', { Height: 42, Leaves: 9, Water: 250 }, TEST_LOCALE_SETTINGS],
	['Plants', { Height: 17, Leaves: 9, Water: 8 }, US_SETTINGS],
])('the example note of %s reads as %j', (templateName, expected, localeSettings) => {
	const { exampleNote, fields } = createTopicTemplates(localeSettings).find(
		({ name }) => name === templateName,
	);

	expect(
		parseNote(exampleNote, fields, { locale: localeSettings.locale, referenceTime: new Date() })
			.values,
	).toEqual(expected);
});
