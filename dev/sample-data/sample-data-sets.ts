import { range } from 'd3-array';

import { BLOOD_PRESSURE, BODY_WEIGHT, RUNNING, SLEEP } from './body-topics';
import { COFFEE_COUNT, createLiftingTopic, STRETCHING, SYMPTOMS, WATER } from './everyday-topics';
import { ESPRESSO, REEF_TANK } from './home-topics';
import { LONG_CONTENT_TOPIC } from './long-content';
import { createElectricityTopic, createFuelTopic } from './meter-topics';
import type { GeneratedTopic, SampleEntry, SampleTopic } from './sample-topic';
import { createSampler } from './seeded-values';

const GENERATED_TOPICS = [ESPRESSO, BLOOD_PRESSURE, RUNNING, REEF_TANK, SLEEP, BODY_WEIGHT];
const DAYS_PER_YEAR = 365;
const MINUTES_PER_DAY = 24 * 60;

function generateScheduledEntries(topic: GeneratedTopic, ageInDays: number): SampleEntry[] {
	return topic.schedule.flatMap(({ hour, probability }) => {
		const sampler = createSampler(topic.template.name, ageInDays, hour);
		if (!sampler.sampleBoolean(probability)) return [];
		const minute = sampler.sampleNumber(30, 25);
		return { ageInDays, hour, minute, ...topic.createReading(ageInDays, sampler) };
	});
}

function generateYear(topic: GeneratedTopic): SampleTopic {
	const firstAgeInDays = 1 + Math.max(...topic.entries.map(({ ageInDays }) => ageInDays));
	const olderEntries = range(firstAgeInDays, DAYS_PER_YEAR).flatMap((ageInDays) =>
		generateScheduledEntries(topic, ageInDays),
	);
	return { ...topic, entries: [...topic.entries, ...olderEntries] };
}

/** In the user's order, so the first six are the Feed's tiles. */
function createYearTopics(): SampleTopic[] {
	return [
		...[ESPRESSO, BLOOD_PRESSURE, RUNNING, WATER, COFFEE_COUNT].map(generateYear),
		createLiftingTopic(),
		...[REEF_TANK, SLEEP, BODY_WEIGHT, SYMPTOMS, STRETCHING].map(generateYear),
		createElectricityTopic(),
		createFuelTopic(),
	];
}

/** Spreads exactly `entryCount` entries evenly over the topics and the days before today. */
function generateBulkTopics(entryCount: number, yearCount: number): SampleTopic[] {
	const intervalInMinutes = (yearCount * DAYS_PER_YEAR * MINUTES_PER_DAY) / entryCount;

	function generateEntry(topic: GeneratedTopic, index: number): SampleEntry {
		const minutesBeforeToday = Math.round((index + 1) * intervalInMinutes);
		const ageInDays = Math.ceil(minutesBeforeToday / MINUTES_PER_DAY);
		const minuteOfDay = ageInDays * MINUTES_PER_DAY - minutesBeforeToday;
		const reading = topic.createReading(ageInDays, createSampler(index));
		return {
			ageInDays,
			hour: Math.floor(minuteOfDay / 60),
			minute: minuteOfDay % 60,
			...reading,
		};
	}

	return GENERATED_TOPICS.map((topic, topicIndex) => ({
		...topic,
		entries: range(topicIndex, entryCount, GENERATED_TOPICS.length).map((index) =>
			generateEntry(topic, index),
		),
	}));
}

export const SAMPLE_DATA_SETS = {
	year: { label: 'A believable year', createTopics: createYearTopics },
	'1000-entries': { label: '1,000 entries', createTopics: () => generateBulkTopics(1000, 1) },
	'100000-entries': {
		label: '100,000 entries',
		createTopics: () => generateBulkTopics(100_000, 10),
	},
	'long-content': { label: 'Long content', createTopics: () => [LONG_CONTENT_TOPIC] },
	empty: { label: 'Empty journal', createTopics: () => [] },
} satisfies Record<string, { label: string; createTopics: () => SampleTopic[] }>;

export type SampleDataName = keyof typeof SAMPLE_DATA_SETS;
