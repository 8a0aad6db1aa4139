import type { LocaleSettings } from '@/domain/locale-settings';
import type { FieldDef } from '@tare/protocol/field';

import { defineField, defineFormula, type TopicTemplate } from './template-fields';

function getDistanceUnit({ measurementSystem }: LocaleSettings): string {
	return measurementSystem === 'metric' ? 'km' : 'mi';
}

const MOVING_TIME_FIELD = defineField('Time', 'duration', {
	meaning: 'amount',
	aliases: ['duration', 'moving time'],
});

const HEART_RATE_FIELD = defineField('Heart rate', 'number', {
	unit: 'bpm',
	aliases: ['hr', 'pulse'],
	min: 30,
	max: 250,
});

function createElevationField({ measurementSystem }: LocaleSettings): FieldDef {
	return defineField('Elevation', 'number', {
		unit: measurementSystem === 'us' ? 'ft' : 'm',
		meaning: 'amount',
		aliases: ['elev', 'climb', 'gain', 'ascent', 'vert'],
		min: 0,
	});
}

export function createCyclingTemplate(localeSettings: LocaleSettings): TopicTemplate {
	const distanceUnit = getDistanceUnit(localeSettings);
	return {
		key: 'cycling',
		group: 'exercise',
		name: 'Cycling',
		icon: 'bike',
		color: 'teal',
		fields: [
			defineField('Distance', 'number', {
				unit: distanceUnit,
				meaning: 'amount',
				aliases: ['dist', 'rode'],
				min: 0,
				max: 1500,
			}),
			MOVING_TIME_FIELD,
			createElevationField(localeSettings),
			HEART_RATE_FIELD,
			defineField('Power', 'number', { unit: 'W', min: 0, max: 3000 }),
			defineField('Bike', 'text', { shouldPrefill: true }),
		],
		formulas: [defineFormula('Speed', ['Distance', '÷', 'Time'])],
		headlineFieldIds: ['Distance'],
		exampleNote:
			distanceUnit === 'km' ? '42 km in 1:35:00, 380 m climb' : '26 mi in 1:35:00, hr 138',
	};
}

export function createRunningTemplate(localeSettings: LocaleSettings): TopicTemplate {
	const distanceUnit = getDistanceUnit(localeSettings);
	return {
		key: 'running',
		group: 'exercise',
		name: 'Running',
		icon: 'footprints',
		color: 'indigo',
		fields: [
			defineField('Distance', 'number', {
				unit: distanceUnit,
				meaning: 'amount',
				aliases: ['dist', 'ran'],
				min: 0,
				max: 500,
			}),
			MOVING_TIME_FIELD,
			HEART_RATE_FIELD,
			createElevationField(localeSettings),
			defineField('Shoes', 'text', { shouldPrefill: true }),
		],
		formulas: [defineFormula('Pace', ['Time', '÷', 'Distance'])],
		headlineFieldIds: ['Distance'],
		exampleNote: distanceUnit === 'km' ? '8 km in 43:10, hr 152' : '5 mi in 43:10, hr 152',
	};
}

export function createLiftingTemplate({ measurementSystem }: LocaleSettings): TopicTemplate {
	const massUnit = measurementSystem === 'us' ? 'lb' : 'kg';
	return {
		key: 'lifting',
		group: 'exercise',
		name: 'Lifting',
		icon: 'dumbbell',
		color: 'slate',
		fields: [
			defineField('Sets', 'number', { meaning: 'amount', min: 1, max: 50 }),
			defineField('Reps', 'number', { aliases: ['repetitions'], min: 1, max: 500 }),
			defineField('Weight', 'number', {
				unit: massUnit,
				aliases: ['load'],
				min: 0,
				max: 1500,
			}),
			defineField('Exercise', 'text', { isEntryName: true, aliases: ['lift'] }),
			defineField('RPE', 'number', { isScale: true, aliases: ['effort'], min: 1, max: 10 }),
			defineField('Rest', 'duration', { aliases: ['between sets'] }),
		],
		formulas: [defineFormula('Volume', ['Sets', '×', 'Reps', '×', 'Weight'])],
		headlineFieldIds: ['Weight'],
		cardFieldIds: ['Weight', 'Sets', 'Reps'],
		exampleNote: massUnit === 'kg' ? '3x8 @ 60 kg, rpe 8' : '3x8 @ 135 lb, rpe 8',
	};
}

export function createBodyWeightTemplate({ measurementSystem }: LocaleSettings): TopicTemplate {
	const isUsSystem = measurementSystem === 'us';
	return {
		key: 'body-weight',
		group: 'health',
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
		formulas: [],
		headlineFieldIds: ['Weight'],
		exampleNote: isUsSystem ? '163 lb, 19% body fat' : '74 kg, 19% body fat',
	};
}

export function createBloodPressureTemplate(): TopicTemplate {
	return {
		key: 'blood-pressure',
		group: 'health',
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
		formulas: [],
		headlineFieldIds: ['Systolic', 'Diastolic'],
		exampleNote: '121/78, pulse 64',
	};
}

export function createSleepTemplate(): TopicTemplate {
	return {
		key: 'sleep',
		group: 'health',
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
			defineField('Quality', 'number', {
				isScale: true,
				aliases: ['rating'],
				min: 0,
				max: 10,
			}),
			defineField('Caffeine', 'bool', { aliases: ['coffee'] }),
		],
		formulas: [],
		headlineFieldIds: ['Duration'],
		exampleNote: 'Slept 7h 20m, woke twice, 8/10',
	};
}
