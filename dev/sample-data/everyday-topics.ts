import { range } from 'd3-array';

import { createLiftingTemplate } from '@/domain/templates/body-templates';
import { createSymptomsTemplate } from '@/domain/templates/care-templates';
import {
	createCoffeeCountTemplate,
	createHabitTemplate,
	createWaterTemplate,
} from '@/domain/templates/everyday-templates';

import type { GeneratedTopic, SampleEntry, SampleReading, SampleTopic } from './sample-topic';
import { createSampler, type Sampler } from './seeded-values';
import { getLocaleSettings } from '../stand-ins/locales';

/** An amount with a one-tap entry. */
export const WATER: GeneratedTopic = {
	template: createWaterTemplate(getLocaleSettings('en-GB')),
	schedule: [18, 16, 13, 11, 9].map((hour) => ({ hour, probability: 0.8 })),
	createReading: (_ageInDays, { sampleBoolean }) => ({
		values: { Amount: sampleBoolean(0.15) ? 500 : 250 },
	}),
	entries: [10, 0].map((minute) => ({ ageInDays: 0, hour: 6, minute, values: { Amount: 250 } })),
	targets: [{ fieldName: 'Amount', period: 'day', min: 1250 }],
};

/** A topic without fields. */
export const COFFEE_COUNT: GeneratedTopic = {
	template: { ...createCoffeeCountTemplate(), color: 'yellow' },
	schedule: [
		{ hour: 15, probability: 0.3 },
		{ hour: 10, probability: 0.6 },
		{ hour: 8, probability: 0.9 },
	],
	createReading: () => ({ values: {} }),
	entries: [{ ageInDays: 0, hour: 6, minute: 5, values: {} }],
};

/** A yes/no field that is counted. */
export const STRETCHING: GeneratedTopic = {
	template: { ...createHabitTemplate(), name: 'Stretching' },
	schedule: [{ hour: 18, probability: 0.6 }],
	createReading: (_ageInDays, { sampleBoolean }) => ({ values: { Done: sampleBoolean(0.9) } }),
	entries: [{ ageInDays: 1, hour: 18, minute: 40, values: { Done: true } }],
};

function createSymptomReading(
	_ageInDays: number,
	{ sampleNumber, sampleBoolean }: Sampler,
): SampleReading {
	const isMigraine = sampleBoolean(0.35);
	const severity = sampleNumber(isMigraine ? 7 : 3.5, 1.5);
	return {
		values: {
			Symptom: isMigraine ? 'Migraine' : 'Headache',
			Severity: severity,
			Duration: 1800 * sampleNumber(isMigraine ? 9 : 3, 2),
			Triggers: sampleBoolean(0.5) ? 'Short sleep, Screens' : 'Stress',
			Medication: severity >= 5,
		},
	};
}

/** Single and multiple choices, and a scale. */
export const SYMPTOMS: GeneratedTopic = {
	template: createSymptomsTemplate(),
	schedule: [{ hour: 15, probability: 0.12 }],
	createReading: createSymptomReading,
	entries: [
		{
			ageInDays: 3,
			hour: 15,
			minute: 10,
			values: {
				Symptom: 'Headache',
				Severity: 4,
				Duration: 5400,
				Triggers: 'Short sleep, Screens',
				Medication: false,
			},
		},
	],
};

const LIFTS = [
	{ name: 'Deadlift', setCount: 1, repCount: 5, weight: 120, yearlyGain: 30 },
	{ name: 'Bench press', setCount: 3, repCount: 8, weight: 62.5, yearlyGain: 15 },
	{ name: 'Squat', setCount: 5, repCount: 5, weight: 85, yearlyGain: 25 },
];
const PLATE_STEP = 2.5;
const NEWEST_SESSION_AGE = 2;

function createSessionEntries(ageInDays: number): SampleEntry[] {
	return LIFTS.map(({ name, setCount, repCount, weight, yearlyGain }, index) => {
		const shortfall = createSampler(name, ageInDays).sampleNumber(
			4 + (yearlyGain * ageInDays) / 365,
			2.5,
		);
		const stepCount = ageInDays === NEWEST_SESSION_AGE ? 0 : Math.round(shortfall / PLATE_STEP);
		return {
			ageInDays,
			hour: 7,
			minute: 50 - 20 * index,
			values: {
				Exercise: name,
				Sets: setCount,
				Reps: repCount,
				Weight: weight - stepCount * PLATE_STEP,
				RPE: 8 - (stepCount % 2),
			},
		};
	});
}

/** Named entries and a formula of three fields. The newest session sets a record in each lift. */
export function createLiftingTopic(): SampleTopic {
	return {
		template: createLiftingTemplate(getLocaleSettings('en-GB')),
		entries: range(NEWEST_SESSION_AGE, 365, 5).flatMap(createSessionEntries),
	};
}
