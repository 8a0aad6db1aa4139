import type { LocaleSettings } from '@/domain/locale-settings';

import { defineCalculation, defineField, type TopicTemplate } from './template-fields';

export function createRunningTemplate({ measurementSystem }: LocaleSettings): TopicTemplate {
	const distanceUnit = measurementSystem === 'metric' ? 'km' : 'mi';
	return {
		name: 'Running',
		icon: 'footprints',
		color: 'indigo',
		fields: [
			defineField('Distance', 'number', {
				unit: distanceUnit,
				aliases: ['dist', 'ran'],
				min: 0,
				max: 500,
			}),
			defineField('Time', 'duration', { aliases: ['duration', 'moving time'] }),
			defineField('Heart rate', 'number', {
				unit: 'bpm',
				aliases: ['hr', 'pulse'],
				min: 30,
				max: 250,
			}),
			defineField('Elevation', 'number', {
				unit: measurementSystem === 'us' ? 'ft' : 'm',
				aliases: ['elev', 'climb', 'gain', 'ascent', 'vert'],
				min: 0,
			}),
			defineField('Shoes', 'text', { shouldPrefill: true }),
		],
		calculatedFields: [defineCalculation('Pace', 'Time', 'divide', 'Distance')],
		headlineFieldIds: ['Distance'],
		exampleNote: distanceUnit === 'km' ? '8 km in 43:10, hr 152' : '5 mi in 43:10, hr 152',
	};
}

export function createLiftingTemplate({ measurementSystem }: LocaleSettings): TopicTemplate {
	const massUnit = measurementSystem === 'us' ? 'lb' : 'kg';
	return {
		name: 'Lifting',
		icon: 'dumbbell',
		color: 'slate',
		fields: [
			defineField('Sets', 'number', { min: 1, max: 50 }),
			defineField('Reps', 'number', { min: 1, max: 500 }),
			defineField('Weight', 'number', {
				unit: massUnit,
				aliases: ['load'],
				min: 0,
				max: 1500,
			}),
			defineField('Exercise', 'text', { aliases: ['lift'] }),
			defineField('RPE', 'number', { aliases: ['effort'], min: 1, max: 10 }),
			defineField('Rest', 'duration', { aliases: ['between sets'] }),
		],
		calculatedFields: [],
		headlineFieldIds: ['Weight'],
		exampleNote: massUnit === 'kg' ? '3x8 @ 60 kg, rpe 8' : '3x8 @ 135 lb, rpe 8',
	};
}

export function createBodyWeightTemplate({ measurementSystem }: LocaleSettings): TopicTemplate {
	const isUsSystem = measurementSystem === 'us';
	return {
		name: 'Body weight',
		icon: 'scale',
		color: 'teal',
		fields: [
			defineField('Weight', 'number', {
				unit: isUsSystem ? 'lb' : 'kg',
				required: true,
				aliases: ['weighed'],
				min: 1,
				max: isUsSystem ? 1000 : 450,
			}),
			defineField('Body fat', 'number', {
				unit: '%',
				aliases: ['bf', 'fat'],
				min: 1,
				max: 80,
			}),
			defineField('Waist', 'number', { unit: isUsSystem ? 'in' : 'cm', min: 1 }),
		],
		calculatedFields: [],
		headlineFieldIds: ['Weight'],
		exampleNote: isUsSystem ? '163 lb, 19% body fat' : '74 kg, 19% body fat',
	};
}

export function createBloodPressureTemplate(): TopicTemplate {
	return {
		name: 'Blood pressure',
		icon: 'heart-pulse',
		color: 'rose',
		fields: [
			defineField('Systolic', 'number', {
				unit: 'mmHg',
				required: true,
				aliases: ['sys'],
				min: 40,
				max: 300,
			}),
			defineField('Diastolic', 'number', {
				unit: 'mmHg',
				required: true,
				aliases: ['dia'],
				min: 20,
				max: 200,
			}),
			defineField('Pulse', 'number', {
				unit: 'bpm',
				aliases: ['hr', 'heart rate', 'pul'],
				min: 20,
				max: 250,
			}),
			defineField('Medication', 'bool', { aliases: ['meds'] }),
		],
		calculatedFields: [],
		headlineFieldIds: ['Systolic', 'Diastolic'],
		exampleNote: '121/78, pulse 64',
	};
}

export function createSleepTemplate(): TopicTemplate {
	return {
		name: 'Sleep',
		icon: 'moon',
		color: 'violet',
		fields: [
			// The minimum makes "7:40" read as hours and minutes.
			defineField('Duration', 'duration', {
				aliases: ['slept', 'sleep', 'asleep'],
				min: 900,
				max: 86_400,
			}),
			defineField('Wake-ups', 'number', {
				aliases: ['woke', 'woke up', 'wakings'],
				min: 0,
				max: 50,
			}),
			defineField('Quality', 'number', { aliases: ['rating'], min: 0, max: 10 }),
			defineField('Caffeine', 'bool', { aliases: ['coffee'] }),
		],
		calculatedFields: [],
		headlineFieldIds: ['Duration'],
		exampleNote: 'Slept 7h 20m, woke twice, 8/10',
	};
}
