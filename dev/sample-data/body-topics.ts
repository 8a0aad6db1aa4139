import {
	createBloodPressureTemplate,
	createBodyWeightTemplate,
	createRunningTemplate,
	createSleepTemplate,
} from '@/domain/templates/body-templates';

import type { GeneratedTopic, SampleReading } from './sample-topic';
import { getWaveValue, type Sampler } from './seeded-values';
import { drawTrail } from '../pictures/trail';
import { getLocaleSettings } from '../stand-ins/locales';

/** Rises from 0 today towards 1 in the distant past, so that a trend stays within limits. */
function getTrendValue(ageInDays: number): number {
	return Math.tanh(ageInDays / 300);
}

function createPressureReading(ageInDays: number, { sampleNumber }: Sampler): SampleReading {
	const systolic = sampleNumber(
		121 + 9 * getTrendValue(ageInDays) + 3 * getWaveValue(ageInDays, 37),
		4,
	);
	const diastolic = sampleNumber(systolic * 0.645, 3);
	const pulse = sampleNumber(64 + 4 * getTrendValue(ageInDays), 6);
	return {
		values: { Systolic: systolic, Diastolic: diastolic, Pulse: pulse },
		note: `${systolic}/${diastolic}, pulse ${pulse}${pulse >= 70 ? '. Just after the stairs.' : ''}`,
	};
}

export const BLOOD_PRESSURE: GeneratedTopic = {
	template: createBloodPressureTemplate(),
	schedule: [{ hour: 6, probability: 0.5 }],
	createReading: createPressureReading,
	entries: [
		{
			ageInDays: 0,
			hour: 6,
			minute: 30,
			values: { Systolic: 121, Diastolic: 78, Pulse: 64 },
			note: '121/78, pulse 64',
		},
	],
	helpers: [
		{ kind: 'stat', stat: 'mean', fieldName: 'Systolic', windowDays: 30 },
		{ kind: 'stat', stat: 'mean', fieldName: 'Diastolic', windowDays: 30 },
	],
	targets: [
		{ fieldName: 'Systolic', period: 'entry', min: 110, max: 125 },
		{ fieldName: 'Diastolic', period: 'entry', min: 70, max: 85 },
	],
	reminder: { hour: 6, minute: 30, weekdays: [0, 1, 2, 3, 4, 5, 6] },
};

function createRunReading(
	ageInDays: number,
	{ sampleNumber, sampleBoolean }: Sampler,
): SampleReading {
	const isLongRun = sampleBoolean(0.25);
	const distance = sampleNumber((isLongRun ? 13 : 8) - 3 * getTrendValue(ageInDays), 1.8, 1);
	const secondsPerKilometre = sampleNumber(
		(isLongRun ? 335 : 315) + 45 * getTrendValue(ageInDays),
		12,
	);
	const time = Math.round(distance * secondsPerKilometre);
	const heartRate = sampleNumber(isLongRun ? 146 : 153, 5);
	const comment = isLongRun ? ' Long and easy, round the reservoir.' : '';
	return {
		values: {
			Distance: distance,
			Time: time,
			'Heart rate': heartRate,
			Elevation: sampleNumber(distance * 9, 25),
			Shoes: ageInDays < 140 ? 'Blue trainers' : 'Grey trainers',
		},
		note: `${distance} km in ${Math.floor(time / 60)} min ${time % 60} s, hr ${heartRate}.${comment}`,
	};
}

export const RUNNING: GeneratedTopic = {
	template: createRunningTemplate(getLocaleSettings('en-GB')),
	schedule: [{ hour: 17, probability: 0.28 }],
	createReading: createRunReading,
	entries: [
		{
			ageInDays: 0,
			hour: 6,
			minute: 55,
			values: { Distance: 8.2, Time: 2590, 'Heart rate': 152, Shoes: 'Blue trainers' },
			note: '8.2 km in 43:10, hr 152',
		},
		{
			ageInDays: 2,
			hour: 8,
			minute: 5,
			values: { Distance: 10.4, Time: 3412, Elevation: 148, Shoes: 'Blue trainers' },
			note: '10.4 km in 56:52, 148 m climb. Reached the ridge at sunrise.',
			drawPhoto: drawTrail,
		},
	],
	helpers: [
		{ kind: 'stat', stat: 'sum', fieldName: 'Distance', windowDays: 30 },
		{ kind: 'trend', fieldName: 'Pace', windowDays: 90 },
	],
	targets: [{ fieldName: 'Distance', period: 'week', min: 20 }],
};

function createSleepReading(
	ageInDays: number,
	{ sampleNumber, sampleBoolean }: Sampler,
): SampleReading {
	const hadCaffeine = sampleBoolean(0.15);
	const minuteCount =
		5 * sampleNumber((hadCaffeine ? 79 : 88) + 4 * getWaveValue(ageInDays, 17), 6);
	const quality = sampleNumber(minuteCount / 60 - (hadCaffeine ? 1 : 0), 1);
	const comment = hadCaffeine ? ' Coffee after dinner.' : '';
	return {
		values: {
			Duration: minuteCount * 60,
			'Wake-ups': sampleNumber(hadCaffeine ? 2 : 1, 1),
			Quality: quality,
			Caffeine: hadCaffeine,
		},
		note: `Slept ${Math.floor(minuteCount / 60)}h ${minuteCount % 60}m, ${quality}/10.${comment}`,
	};
}

export const SLEEP: GeneratedTopic = {
	template: createSleepTemplate(),
	schedule: [{ hour: 6, probability: 0.8 }],
	createReading: createSleepReading,
	entries: [
		{
			ageInDays: 0,
			hour: 6,
			minute: 15,
			values: { Duration: 26_400, 'Wake-ups': 2, Quality: 8, Caffeine: false },
			note: 'Slept 7h 20m, woke twice, 8/10',
		},
	],
	helpers: [{ kind: 'stat', stat: 'mean', fieldName: 'Duration', windowDays: 7 }],
};

function createWeightReading(ageInDays: number, { sampleNumber }: Sampler): SampleReading {
	const weight = sampleNumber(
		74.2 + 5 * getTrendValue(ageInDays) + 0.4 * getWaveValue(ageInDays, 48),
		0.3,
		1,
	);
	return {
		values: { Weight: weight, 'Body fat': sampleNumber(19 + (weight - 74) * 0.6, 0.3, 1) },
	};
}

export const BODY_WEIGHT: GeneratedTopic = {
	template: createBodyWeightTemplate(getLocaleSettings('en-GB')),
	schedule: [{ hour: 7, probability: 0.35 }],
	createReading: createWeightReading,
	entries: [{ ageInDays: 1, hour: 7, minute: 5, values: { Weight: 74.2, 'Body fat': 19.1 } }],
};
