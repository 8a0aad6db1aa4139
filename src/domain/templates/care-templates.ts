import type { LocaleSettings } from '@/domain/locale-settings';

import { defineField, type TopicTemplate } from './template-fields';

export function createSymptomsTemplate(): TopicTemplate {
	return {
		key: 'symptoms',
		group: 'health',
		name: 'Symptoms',
		icon: 'activity',
		color: 'orange',
		fields: [
			defineField('Symptom', 'text', {
				isEntryName: true,
				choices: ['Headache', 'Migraine', 'Nausea', 'Fatigue', 'Back pain'],
			}),
			defineField('Severity', 'number', { isScale: true, min: 0, max: 10 }),
			defineField('Duration', 'duration', { meaning: 'amount', aliases: ['lasted'] }),
			defineField('Triggers', 'text', {
				choices: ['Stress', 'Short sleep', 'Food', 'Weather', 'Screens'],
				allowsMultipleChoices: true,
			}),
			defineField('Medication', 'bool', { aliases: ['meds'] }),
		],
		formulas: [],
		headlineFieldIds: ['Severity'],
		exampleNote: 'Headache 6/10, lasted 2 h',
	};
}

export function createMedicationTemplate(): TopicTemplate {
	return {
		key: 'medication',
		group: 'health',
		name: 'Medication',
		icon: 'pill',
		color: 'indigo',
		fields: [
			defineField('Medicine', 'text', { isEntryName: true, aliases: ['took'] }),
			defineField('Dose', 'number', { unit: 'mg', meaning: 'amount', min: 0 }),
		],
		formulas: [],
		headlineFieldIds: ['Dose'],
		exampleNote: 'Ibuprofen 200 mg',
	};
}

export function createGlucoseTemplate({ measurementSystem }: LocaleSettings): TopicTemplate {
	const isUsSystem = measurementSystem === 'us';
	return {
		key: 'glucose',
		group: 'health',
		name: 'Glucose',
		icon: 'droplet',
		color: 'blue',
		fields: [
			defineField('Glucose', 'number', {
				unit: isUsSystem ? 'mg/dL' : 'mmol/L',
				aliases: ['bg', 'sugar', 'blood sugar'],
				min: 0,
				max: isUsSystem ? 1000 : 55,
			}),
			defineField('Timing', 'text', {
				choices: ['Fasting', 'Before meal', 'After meal', 'Bedtime'],
			}),
			defineField('Carbs', 'number', { unit: 'g', meaning: 'amount', min: 0 }),
			defineField('Insulin', 'number', {
				unit: 'units',
				meaning: 'amount',
				aliases: ['bolus'],
				min: 0,
			}),
		],
		formulas: [],
		headlineFieldIds: ['Glucose'],
		exampleNote: isUsSystem ? '128 mg/dL, 45 g carbs' : '7.1 mmol/L, 45 g carbs',
	};
}

export function createBabyFeedsTemplate({ measurementSystem }: LocaleSettings): TopicTemplate {
	const isUsSystem = measurementSystem === 'us';
	return {
		key: 'baby-feeds',
		group: 'health',
		name: 'Baby feeds',
		icon: 'baby',
		color: 'yellow',
		fields: [
			defineField('Amount', 'number', {
				unit: isUsSystem ? 'US fl oz' : 'ml',
				meaning: 'amount',
				min: 0,
				max: isUsSystem ? 35 : 1000,
			}),
			defineField('Duration', 'duration', { meaning: 'amount' }),
			defineField('Side', 'text', { choices: ['Left', 'Right', 'Both', 'Bottle'] }),
		],
		formulas: [],
		headlineFieldIds: ['Amount'],
		exampleNote: isUsSystem ? 'Bottle, 4 fl oz in 15 min' : 'Bottle, 120 ml in 15 min',
	};
}
