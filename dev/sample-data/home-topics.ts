import { createEspressoTemplate } from '@/domain/templates/food-templates';
import { createAquariumTemplate } from '@/domain/templates/home-templates';

import type { GeneratedTopic, SampleReading } from './sample-topic';
import { getWaveValue, type Sampler } from './seeded-values';
import { drawEspresso } from '../pictures/espresso';
import { drawReef } from '../pictures/reef';
import { getLocaleSettings } from '../stand-ins/locales';

const BEANS = [
	'Ethiopia Guji',
	'Colombia Huila',
	'Kenya Nyeri',
	'Brazil Cerrado',
	'House blend',
] as const;
const DAYS_PER_BEAN = 30;

function describeTaste(time: number, rating: number): string {
	if (time <= 24) return ' Ran fast, a little sour.';
	if (time >= 32) return ' Slow to start, bitter finish.';
	return rating === 9 ? ' Syrupy and sweet.' : '';
}

function createEspressoReading(ageInDays: number, { sampleNumber }: Sampler): SampleReading {
	const drift = 2.2 * getWaveValue(ageInDays + 6, 44) + 0.8 * getWaveValue(ageInDays, 9);
	const dose = sampleNumber(18.1, 0.3, 1);
	const shotYield = sampleNumber(dose * 2.14, 2, 1);
	const time = sampleNumber(27.8 + drift, 1.8);
	const rating = sampleNumber(8.4 - Math.abs(time - 28) / 2, 0.8);
	return {
		values: {
			Dose: dose,
			Yield: shotYield,
			Time: time,
			Grind: Math.round(13 - drift / 2),
			Temperature: sampleNumber(93, 0.8),
			Rating: rating,
			Bean: BEANS[Math.floor(ageInDays / DAYS_PER_BEAN) % BEANS.length] ?? BEANS[0],
		},
		note: `${dose} g in, ${shotYield} g out in ${time} s.${describeTaste(time, rating)}`,
	};
}

export const ESPRESSO: GeneratedTopic = {
	template: createEspressoTemplate(getLocaleSettings('en-GB')),
	schedule: [
		{ hour: 14, probability: 0.25 },
		{ hour: 7, probability: 0.9 },
	],
	createReading: createEspressoReading,
	entries: [
		{
			ageInDays: 0,
			hour: 7,
			minute: 42,
			values: { Dose: 18, Yield: 40, Time: 27, Grind: 13, Temperature: 93, Bean: BEANS[0] },
			note: '18 g in, 40 g out in 27 s. Sweeter than yesterday. Plenty of crema.',
			drawPhoto: drawEspresso,
		},
	],
	helpers: [
		{ kind: 'stat', stat: 'sum', fieldName: 'Dose', windowDays: 7 },
		{ kind: 'trend', fieldName: 'Yield', windowDays: 30 },
		{
			kind: 'alert',
			threshold: { operator: '>', value: 30 },
			fieldName: 'Time',
			windowDays: 30,
		},
	],
};

function createReefReading(ageInDays: number, { sampleNumber }: Sampler): SampleReading {
	const ph = sampleNumber(8.15 + 0.08 * getWaveValue(ageInDays, 50), 0.05, 2);
	const alkalinity = sampleNumber(8.5 + 0.5 * getWaveValue(ageInDays, 70), 0.2, 1);
	const nitrate = sampleNumber(7 + 3 * getWaveValue(ageInDays, 28), 1.5);
	const comment = nitrate >= 10 ? ' Changed a fifth of the water afterwards.' : '';
	return {
		values: {
			pH: ph,
			Alkalinity: alkalinity,
			Temperature: sampleNumber(25.6, 0.4, 1),
			Nitrate: nitrate,
		},
		note: `pH ${ph}, ${alkalinity} dKH, nitrate ${nitrate} ppm.${comment}`,
	};
}

export const REEF_TANK: GeneratedTopic = {
	template: { ...createAquariumTemplate(getLocaleSettings('en-GB')), name: 'Reef tank' },
	schedule: [{ hour: 19, probability: 0.25 }],
	createReading: createReefReading,
	entries: [
		{
			ageInDays: 1,
			hour: 19,
			minute: 20,
			values: { pH: 8.1, Alkalinity: 8.4, Temperature: 25.5, Nitrate: 5 },
			note: 'pH 8.1, 8.4 dKH, nitrate 5 ppm. The clownfish has settled in.',
			drawPhoto: drawReef,
		},
	],
	helpers: [
		{
			kind: 'alert',
			threshold: { operator: '<', value: 7.5 },
			fieldName: 'Alkalinity',
			windowDays: 30,
		},
	],
	targets: [
		{ fieldName: 'pH', period: 'entry', min: 8.1, max: 8.3 },
		{ fieldName: 'Nitrate', period: 'entry', max: 10, hasAlert: true },
	],
};
