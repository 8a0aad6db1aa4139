import { randomUUID } from 'node:crypto';

import { parseNote } from '@/domain/parser/parse-note';
import { copyTopicSnapshot } from '@/domain/revise-topic';
import { validateTopic } from '@/domain/validate-topic';
import { topicDefinitionSchema } from '@tare/protocol/topic-snapshot';
import { TEST_LOCALE_SETTINGS } from '@test/fakes/fake-system';

import { createTopicTemplates } from './topic-templates';

const US_SETTINGS = {
	...TEST_LOCALE_SETTINGS,
	locale: 'en-US',
	measurementSystem: 'us',
	temperatureUnit: '°F',
};

const UK_SETTINGS = { ...TEST_LOCALE_SETTINGS, measurementSystem: 'uk' };

test.each([TEST_LOCALE_SETTINGS, US_SETTINGS, UK_SETTINGS].flatMap(createTopicTemplates))(
	'$name gives a valid topic',
	(template) => {
		const topic = topicDefinitionSchema.parse(copyTopicSnapshot(template, randomUUID));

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
	['Water', { Amount: 500 }, TEST_LOCALE_SETTINGS],
	['Water', { Amount: 16 }, US_SETTINGS],
	['Habit', { Done: true }, TEST_LOCALE_SETTINGS],
	['Mood', { Mood: 4, Energy: 3, Feelings: 'Calm' }, TEST_LOCALE_SETTINGS],
	['Symptoms', { Symptom: 'Headache', Severity: 6, Duration: 7200 }, TEST_LOCALE_SETTINGS],
	['Baby feeds', { Side: 'Bottle', Amount: 120, Duration: 900 }, TEST_LOCALE_SETTINGS],
	['Medication', { Medicine: 'Ibuprofen', Dose: 200 }, TEST_LOCALE_SETTINGS],
	['Glucose', { Glucose: 7.1, Carbs: 45 }, TEST_LOCALE_SETTINGS],
	['Glucose', { Glucose: 128, Carbs: 45 }, US_SETTINGS],
	['Cycling', { Distance: 42, Time: 5700, Elevation: 380 }, TEST_LOCALE_SETTINGS],
	['Cycling', { Distance: 26, Time: 5700, 'Heart rate': 138 }, US_SETTINGS],
	['Reef tank', { Alkalinity: 8.4, Calcium: 430, Nitrate: 5 }, TEST_LOCALE_SETTINGS],
	['Meter', { Reading: 14_310 }, TEST_LOCALE_SETTINGS],
	['Fuel', { Litres: 38.2, Odometer: 48_912, Cost: 64 }, TEST_LOCALE_SETTINGS],
	['Fuel', { Litres: 38.2, Odometer: 30_392, Cost: 55 }, UK_SETTINGS],
	['Fuel', { Gallons: 10.1, Odometer: 30_392, Cost: 35 }, US_SETTINGS],
])('the example note of %s reads as %j', (templateName, expected, localeSettings) => {
	const { exampleNote, fields } = createTopicTemplates(localeSettings).find(
		({ name }) => name === templateName,
	);

	expect(
		parseNote(exampleNote, fields, { locale: localeSettings.locale, referenceTime: new Date() })
			.values,
	).toEqual(expected);
});
