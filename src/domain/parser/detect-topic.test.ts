import { buildFields, PARSE_OPTIONS, TEMPLATES } from '@test/support/parser-topics';

import { detectTopic } from './detect-topic';
import { buildTopicProfile } from './topic-profile';

const templateTopics = TEMPLATES.map(({ key, name, fields }) => ({ id: key, name, fields }));

function buildWeightTopic(name, weights) {
	const fields = buildFields({ weight: { unit: 'kg' } });
	const entries = weights.map((weight) => ({ values: { weight } }));
	return { id: name, name, fields, profile: buildTopicProfile(fields, entries) };
}

test.each([
	['121/78 64', 'blood-pressure'],
	['bench 3x8 60', 'lifting'],
	['18 g in, 40 g out in 27 s', 'espresso'],
	['15g 250g 3:05', 'pour-over'],
	['squat 5x5 85\nbench 60x8, 62.5x6 grindy\nface pulls 3x15 20', 'lifting'],
	['slept 7h', 'sleep'],
	['rode 42 km', 'cycling'],
	['headache 6/10', 'symptoms'],
	['mood 4', 'mood'],
])('sends "%s" to %s among all starter topics', (text, expected) => {
	expect(detectTopic(text, templateTopics, PARSE_OPTIONS)).toBe(expected);
});

test.each(['', 'what a day', '12 km 55 min'])('chooses no starter topic for "%s"', (text) => {
	expect(detectTopic(text, templateTopics, PARSE_OPTIONS)).toBeUndefined();
});

describe('topics with equal fields', () => {
	const topics = [
		buildWeightTopic('Cat', [4.1, 4.2, 4.2, 4.3]),
		buildWeightTopic('Dog', [21, 22, 21.5, 22]),
	];

	test('differ by their history', () => {
		expect(detectTopic('4.25 kg', topics, PARSE_OPTIONS)).toBe('Cat');
	});

	test('differ by their name', () => {
		expect(detectTopic('dog 10 kg', topics, PARSE_OPTIONS)).toBe('Dog');
	});
});
