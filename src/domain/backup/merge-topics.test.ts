import { reconstructTopic } from '@/domain/reconstruct-topic';
import { validateTopic } from '@/domain/validate-topic';
import { createTranslator } from '@/i18n/create-i18n';
import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { buildEntry, buildField, buildTopic } from '@test/support/builders';

import { mergeTopics } from './merge-topics';

const mergeTopicsNow = (savedTopic, backupTopic, entries) =>
	mergeTopics(savedTopic, backupTopic, entries, TEST_START_TIME);

function reviseTopic(topic, changes) {
	return { ...topic, ...changes, updatedAt: buildTopic().updatedAt + 1 };
}

function buildFields(prefix, length) {
	return Array.from({ length }, (_, index) => buildField({ name: `${prefix}${index}` }));
}

test('the newer version wins on either side', () => {
	const older = buildTopic();
	const newer = reviseTopic(older, { name: 'Espresso' });

	expect([mergeTopicsNow(older, newer, []), mergeTopicsNow(newer, older, [])]).toEqual([
		newer,
		newer,
	]);
});

test('a field that only the older version has is kept as optional', () => {
	const older = buildTopic({ fields: [buildField({ name: 'Dose', required: true })] });
	const newer = reviseTopic(older, { fields: [buildField({ name: 'Yield' })] });

	expect(mergeTopicsNow(newer, older, []).fields).toMatchObject([
		{ name: 'Yield' },
		{ name: 'Dose', required: false },
	]);
});

test('a newer required field becomes optional if an older entry lacks it', () => {
	const older = buildTopic();
	const newer = reviseTopic(older, { fields: [buildField({ required: true }), ...older.fields] });

	const { fields } = mergeTopicsNow(newer, older, [buildEntry(older, { Dose: 18 })]);

	expect(fields[0].required).toBe(false);
});

test('different fields with the same 40-character name give a valid topic', () => {
	const older = buildTopic({ fields: [buildField({ name: 'x'.repeat(40) })] });
	const newer = reviseTopic(older, { fields: [buildField({ name: 'X'.repeat(40) })] });

	expect(validateTopic(mergeTopicsNow(newer, older, []))).toEqual([]);
});

test('versions with more than 50 fields in total cannot be merged', () => {
	const older = buildTopic({ fields: buildFields('A', 26) });

	expect(
		mergeTopicsNow(reviseTopic(older, { fields: buildFields('B', 25) }), older, []),
	).toBeUndefined();
});

describe('a reconstructed topic', () => {
	const original = buildTopic({
		fields: [
			buildField({ name: 'Dose', unit: 'g' }),
			buildField({ name: 'Time', type: 'duration' }),
			buildField({ name: 'Roasted', type: 'date' }),
		],
	});
	const entry = buildEntry(original, { Dose: 18, Time: 27, Roasted: '2027-01-02' });
	const reconstructed = reconstructTopic(
		createTranslator('en'),
		original.id,
		'Recovered topic 1',
		[entry],
	);

	test('becomes the original again', () => {
		expect(mergeTopicsNow(reconstructed, original, [entry])).toEqual(original);
	});

	test('regains its types and units even if it was edited', () => {
		const edited = reviseTopic(reconstructed, { name: 'Shots' });

		expect(mergeTopicsNow(edited, original, [entry])).toMatchObject({
			name: 'Shots',
			fields: [{ unit: 'g' }, { type: 'duration' }, { type: 'date' }],
		});
	});

	test('keeps an inferred type that a later value needs', () => {
		const laterEntry = buildEntry(original, { Roasted: 'last week' });

		expect(
			mergeTopicsNow(reconstructed, original, [entry, laterEntry]).fields[2],
		).toMatchObject({
			name: 'Roasted',
			type: 'text',
		});
	});
});
