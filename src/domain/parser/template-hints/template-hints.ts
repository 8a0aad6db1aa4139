import { greatest } from 'd3-array';

import {
	BEAN_NAMES,
	DISH_NAMES,
	EXERCISE_NAMES,
	MEDICINE_NAMES,
	type NameWords,
	PLANT_NAMES,
} from './common-names';

/** What most notes on a starter topic look like. The keys of both records are lowercase field names. */
export interface TemplateHints {
	/** The values that people log, which are no advice. The first field is filled by most entries. */
	readonly ranges: Readonly<Record<string, readonly [min: number, max: number, unit?: string]>>;
	readonly names?: Readonly<Record<string, NameWords>>;
	/** Words for the topic's own subject. */
	readonly keywords: string;
}

const NO_NAMES: NameWords = { nouns: '', modifiers: '' };

const TEMPLATE_HINTS: readonly TemplateHints[] = [
	{
		ranges: {
			dose: [14, 22, 'g'],
			yield: [25, 55, 'g'],
			time: [18, 45, 's'],
			temperature: [86, 97, '°C'],
			rating: [2, 10],
		},
		names: { bean: BEAN_NAMES },
		keywords: 'espresso shot ristretto lungo puck crema pulled latte cappuccino',
	},
	{
		ranges: {
			coffee: [11, 45, 'g'],
			water: [170, 750, 'g'],
			time: [1.5, 6, 'min'],
			temperature: [80, 100, '°C'],
			rating: [2, 10],
		},
		names: { bean: BEAN_NAMES },
		keywords: 'brew pour pourover filter chemex kalita aeropress dripper bloom',
	},
	{
		ranges: {
			distance: [2, 42, 'km'],
			time: [12, 200, 'min'],
			'heart rate': [110, 185, 'bpm'],
			elevation: [20, 700, 'm'],
		},
		names: { shoes: NO_NAMES },
		keywords: 'run jog parkrun treadmill trail tempo marathon race loop track',
	},
	{
		ranges: {
			distance: [8, 160, 'km'],
			time: [20, 400, 'min'],
			'heart rate': [100, 175, 'bpm'],
			elevation: [50, 2500, 'm'],
			'average speed': [15, 38, 'km/h'],
			power: [90, 350, 'W'],
		},
		names: { bike: NO_NAMES },
		keywords: 'ride bike cycle commute gravel spin turbo loop',
	},
	{
		ranges: {
			reps: [1, 20],
			sets: [1, 6],
			weight: [10, 220, 'kg'],
			rpe: [6, 10],
			rest: [0.5, 5, 'min'],
		},
		names: { exercise: EXERCISE_NAMES },
		keywords: 'gym workout pr pb',
	},
	{
		ranges: {
			systolic: [100, 175, 'mmHg'],
			diastolic: [55, 105, 'mmHg'],
			pulse: [48, 110, 'bpm'],
		},
		keywords: 'bp blood pressure arm cuff',
	},
	{
		ranges: { weight: [48, 135, 'kg'], 'body fat': [9, 42, '%'], waist: [62, 120, 'cm'] },
		keywords: 'weigh scale body',
	},
	{
		ranges: {
			calories: [90, 2500, 'kcal'],
			protein: [3, 90, 'g'],
			carbs: [5, 160, 'g'],
			fat: [2, 70, 'g'],
		},
		names: { dish: DISH_NAMES },
		keywords: 'breakfast lunch dinner supper snack meal eat',
	},
	{
		ranges: { duration: [3.5, 11, 'h'], 'wake ups': [0, 5], quality: [2, 10] },
		keywords: 'nap bed night',
	},
	{
		ranges: {
			ph: [6, 8.6],
			alkalinity: [2, 13, 'dKH'],
			temperature: [20, 30, '°C'],
			nitrate: [0, 80, 'ppm'],
			nitrite: [0, 5, 'ppm'],
			ammonia: [0, 6, 'ppm'],
		},
		keywords: 'tank fish water heater',
	},
	{
		ranges: {
			alkalinity: [6, 12, 'dKH'],
			calcium: [350, 500, 'ppm'],
			magnesium: [1150, 1500, 'ppm'],
			nitrate: [1, 40, 'ppm'],
			phosphate: [0, 0.4, 'ppm'],
			ph: [7.7, 8.5],
			temperature: [23, 28, '°C'],
		},
		keywords: 'tank reef coral water',
	},
	{
		ranges: { height: [3, 200, 'cm'], leaves: [2, 40], water: [50, 2000, 'ml'] },
		names: { species: PLANT_NAMES },
		keywords: 'plant seedling repotted',
	},
	{
		ranges: { glucose: [3, 18, 'mmol/L'], carbs: [10, 120, 'g'], insulin: [1, 30, 'units'] },
		keywords: 'blood sugar bg fasting',
	},
	{
		ranges: { dose: [1, 1000, 'mg'] },
		names: { medicine: MEDICINE_NAMES },
		keywords: 'tablet pill',
	},
	{ ranges: { drank: [150, 2000, 'ml'] }, keywords: 'glass bottle mug' },
	{
		ranges: { amount: [30, 240, 'ml'], duration: [5, 40, 'min'] },
		names: { side: NO_NAMES },
		keywords: 'feed bottle formula milk breast nursed',
	},
	{
		ranges: { severity: [1, 10], duration: [0.2, 24, 'h'] },
		names: { symptom: NO_NAMES },
		keywords: 'pain ache attack',
	},
	{
		ranges: {
			odometer: [5000, 250_000, 'km'],
			distance: [200, 1000, 'km'],
			fuel: [15, 75, 'l'],
			cost: [25, 130],
		},
		keywords: 'tank fill petrol diesel gas pump trip',
	},
	{ ranges: { meter: [1000, 99_999, 'kWh'] }, keywords: 'electricity electric' },
];

/** The fraction of a template's fields that a topic must still have to count as its copy. */
const MIN_SHARED_FIELD_FRACTION = 0.55;

/** Returns the entry of `hintsByLabel` for one of a field's lowercase English `labels`. */
export function findFieldHint<Hint>(
	labels: readonly string[],
	hintsByLabel: Readonly<Record<string, Hint>> = {},
): Hint | undefined {
	return Object.entries(hintsByLabel).find(([label]) => labels.includes(label))?.[1];
}

/** Returns the hints of the template that has most of a topic's `labels`. A topic does not store its origin. */
export function findTemplateHints(labels: ReadonlySet<string>): TemplateHints | undefined {
	const matches = TEMPLATE_HINTS.flatMap((hints) => {
		const templateLabels = Object.keys({ ...hints.ranges, ...hints.names });
		const sharedCount = templateLabels.filter((label) => labels.has(label)).length;
		return sharedCount >= MIN_SHARED_FIELD_FRACTION * templateLabels.length
			? { hints, sharedCount }
			: [];
	});
	return greatest(matches, ({ sharedCount }) => sharedCount)?.hints;
}
