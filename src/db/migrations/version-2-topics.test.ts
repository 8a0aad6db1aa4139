import { defineField } from '@/domain/templates/template-fields';

import { migrateTopics } from './version-2-topics';

const SETS = defineField('Sets', 'number');
const REPS = defineField('Reps', 'number');
const WEIGHT = defineField('Weight', 'number');
const EXERCISE = defineField('Exercise', 'text');
const RPE = defineField('RPE', 'number', { min: 1, max: 10 });

function migrateFields(name, fields) {
	return migrateTopics([{ name, fields, calculatedFields: [] }])[0].fields;
}

test('a renamed starter template takes its meanings', () => {
	expect(migrateFields('Gym', [SETS, REPS, WEIGHT, EXERCISE, RPE])).toEqual([
		{ ...SETS, meaning: 'amount' },
		REPS,
		WEIGHT,
		{ ...EXERCISE, isEntryName: true },
		{ ...RPE, isScale: true },
	]);
});

test('a starter template that kept its name is recognised by two fields', () => {
	expect(migrateFields('lifting', [WEIGHT, EXERCISE])[1].isEntryName).toBe(true);
});

test('another topic with some of the same fields stays as it is', () => {
	expect(migrateFields('Physio', [SETS, REPS, EXERCISE])).toEqual([SETS, REPS, EXERCISE]);
});

test('a field whose limits were widened does not become a scale', () => {
	const fields = [WEIGHT, { ...RPE, max: 100 }];

	expect(migrateFields('Lifting', fields)).toEqual(fields);
});

test('a field whose type was changed keeps that type', () => {
	const fields = [REPS, WEIGHT, { ...SETS, type: 'text' }];

	expect(migrateFields('Lifting', fields)).toEqual(fields);
});
