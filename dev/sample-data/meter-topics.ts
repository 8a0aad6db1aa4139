import { range } from 'd3-array';

import { createFuelTemplate, createMeterTemplate } from '@/domain/templates/home-templates';

import type { SampleEntry, SampleTopic } from './sample-topic';
import { createSampler, getWaveValue } from './seeded-values';
import { getLocaleSettings } from '../stand-ins/locales';

/** One of the weekly readings. */
const REPLACEMENT_AGE_IN_DAYS = 199;

/** Is 1 today and -1 half a year ago. */
function getSeasonValue(ageInDays: number): number {
	return getWaveValue(ageInDays + 91, 365);
}

/** A meter that is read weekly, and was replaced once. */
export function createElectricityTopic(): SampleTopic {
	let reading = 14_000;
	const entries = range(360, 0, -7).map((ageInDays): SampleEntry => {
		const time = { ageInDays, hour: 9, minute: 0 };
		if (ageInDays === REPLACEMENT_AGE_IN_DAYS) {
			reading = 0;
			return { ...time, values: { Reading: reading }, replacedMeterNames: ['Reading'] };
		}
		const { sampleNumber } = createSampler('Electricity', ageInDays);
		reading += sampleNumber(58 + 14 * getSeasonValue(ageInDays), 6);
		return { ...time, values: { Reading: reading } };
	});
	return {
		template: { ...createMeterTemplate(), name: 'Electricity', icon: 'zap' },
		entries: entries.reverse(),
	};
}

/** An odometer, and a formula that uses its change. */
export function createFuelTopic(): SampleTopic {
	let odometer = 34_000;
	const entries = range(356, 0, -16).map((ageInDays): SampleEntry => {
		const { sampleNumber } = createSampler('Fuel', ageInDays);
		const distance = sampleNumber(620, 70);
		const consumption = sampleNumber(5.9 + 0.3 * getSeasonValue(ageInDays), 0.3, 2);
		const litres = Math.round((distance * consumption) / 10) / 10;
		odometer += distance;
		return {
			ageInDays,
			hour: 12,
			minute: 30,
			values: { Odometer: odometer, Litres: litres, Cost: sampleNumber(litres * 1.45, 2, 2) },
		};
	});
	return {
		template: {
			...createFuelTemplate({
				...getLocaleSettings('en-GB'),
				measurementSystem: 'metric',
			}),
			color: 'green',
		},
		entries: entries.reverse(),
	};
}
