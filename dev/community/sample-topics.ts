import type { FieldDef, FieldValue } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

/** Returns a number near `mean`, within about `spread`, that leans towards the author's habit. */
export type SampleNumber = (mean: number, spread: number, decimalCount?: number) => number;

export interface SampleTopic extends Pick<TopicSnapshot, 'name' | 'icon' | 'color'> {
	readonly fields: readonly Pick<FieldDef, 'name' | 'type' | 'unit' | 'aliases'>[];
	readonly headlineFieldName: string;
	readonly quotient: {
		readonly name: string;
		readonly dividend: string;
		readonly divisor: string;
	};
	/** The first one creates the topic. */
	readonly memberNames: readonly [string, ...string[]];
	readonly postsPerDay: number;
	/** Returns values by field name. */
	readonly createValues: (sample: SampleNumber, ageInDays: number) => Record<string, FieldValue>;
	/** Each is a post's note, followed by the replies to it. */
	readonly threads: readonly (readonly string[])[];
	readonly request: {
		readonly fieldName: string;
		readonly note: string;
		readonly ageInDays: number;
	};
}

function getBeanOfTheMonth(ageInDays: number): string {
	if (ageInDays < 30) return 'Ethiopia Guji';
	return ageInDays < 60 ? 'Colombia Huila' : 'Kenya Nyeri';
}

const ESPRESSO: SampleTopic = {
	name: 'Espresso',
	icon: 'coffee',
	color: 'orange',
	fields: [
		{ name: 'Dose', type: 'number', unit: 'g', aliases: ['in'] },
		{ name: 'Yield', type: 'number', unit: 'g', aliases: ['out'] },
		{ name: 'Time', type: 'number', unit: 's', aliases: [] },
		{ name: 'Temperature', type: 'number', unit: '°C', aliases: ['temp'] },
		{ name: 'Bean', type: 'text', aliases: [] },
	],
	headlineFieldName: 'Time',
	quotient: { name: 'Ratio', dividend: 'Yield', divisor: 'Dose' },
	memberNames: [
		'Roaster',
		'Barista',
		'Café Owner',
		'Apprentice',
		'Technician',
		'Taster',
		'Baker',
	],
	postsPerDay: 2,
	createValues(sample, ageInDays) {
		const dose = sample(18.3, 1, 1);
		return {
			Dose: dose,
			Yield: sample(dose * 2.05, 4, 1),
			Time: sample(29, 5),
			Temperature: sample(93, 2),
			Bean: getBeanOfTheMonth(ageInDays),
		};
	},
	threads: [
		['Sweet and syrupy. Keeping this one.', 'Same recipe here, and it works.', 'Which basket?'],
		[
			'A little sour. Going finer tomorrow.',
			'Try two more grams out before you change the grind.',
		],
		['Ten days off roast and finally settling down.', 'Mine peaked at about two weeks.'],
		['Channelled at the start, but it tasted fine.'],
		['Longer pre-infusion, much rounder.', 'Good to know. I’ll try that at the weekend.'],
		['Lovely in a flat white.'],
	],
	request: {
		fieldName: 'Time',
		note: 'Checking whether the new roast runs faster than the last one.',
		ageInDays: 2,
	},
};

const POUR_OVER: SampleTopic = {
	name: 'Pour-over',
	icon: 'droplet',
	color: 'teal',
	fields: [
		{ name: 'Coffee', type: 'number', unit: 'g', aliases: ['dose'] },
		{ name: 'Water', type: 'number', unit: 'g', aliases: [] },
		{ name: 'Temperature', type: 'number', unit: '°C', aliases: ['temp'] },
		{ name: 'Time', type: 'duration', aliases: [] },
	],
	headlineFieldName: 'Time',
	quotient: { name: 'Ratio', dividend: 'Water', divisor: 'Coffee' },
	memberNames: ['Taster', 'Home Brewer', 'Green Buyer', 'Roaster', 'Apprentice'],
	postsPerDay: 1,
	createValues(sample) {
		const coffee = sample(17, 4);
		return {
			Coffee: coffee,
			Water: sample(coffee * 1.65, 1) * 10,
			Temperature: sample(94, 3),
			Time: sample(38, 7) * 5,
		};
	},
	threads: [
		['Juicy, and even better as it cooled.', 'How many pours?'],
		['Stalled near the end.', 'Pour lower and skip the last swirl.', 'Or one click coarser.'],
		['A 45 second bloom made a real difference.'],
		['Softer water today. Much brighter.', 'That changed everything for me too.'],
	],
	request: {
		fieldName: 'Temperature',
		note: 'Collecting brew temperatures for the next tasting.',
		ageInDays: 20,
	},
};

const RUNNING: SampleTopic = {
	name: 'Running',
	icon: 'footprints',
	color: 'rose',
	fields: [
		{ name: 'Distance', type: 'number', unit: 'km', aliases: [] },
		{ name: 'Time', type: 'duration', aliases: [] },
		{ name: 'Climb', type: 'number', unit: 'm', aliases: ['elevation'] },
	],
	headlineFieldName: 'Distance',
	quotient: { name: 'Pace', dividend: 'Time', divisor: 'Distance' },
	memberNames: ['Coach', 'Pacer', 'Trail Runner', 'Barista', 'Baker'],
	postsPerDay: 1,
	createValues(sample) {
		const distance = sample(8, 4, 1);
		return {
			Distance: distance,
			Time: Math.round(distance * sample(335, 45)),
			Climb: sample(distance * 10, 20),
		};
	},
	threads: [
		['Out to the lighthouse and back.', 'Nice and even. Same again on Saturday?'],
		['Headwind all along the sea wall.', 'That counts double.'],
		['Easy loop, finishing at the café.'],
	],
	request: {
		fieldName: 'Distance',
		note: 'Planning Saturday’s groups. How far have you been running?',
		ageInDays: 5,
	},
};

export const SAMPLE_TOPICS = [ESPRESSO, POUR_OVER, RUNNING];
