import type { LocaleSettings } from '@/domain/locale-settings';
import type { Formula } from '@tare/protocol/formula';

import { defineField, defineFormula, type TopicTemplate } from './template-fields';

const LITRES_PER_UK_GALLON = 4.54609;

export function createPlantsTemplate({ measurementSystem }: LocaleSettings): TopicTemplate {
	const isUsSystem = measurementSystem === 'us';
	return {
		key: 'plants',
		group: 'home',
		name: 'Plants',
		icon: 'sprout',
		color: 'green',
		fields: [
			defineField('Height', 'number', {
				unit: isUsSystem ? 'in' : 'cm',
				aliases: ['tall'],
				min: 0,
			}),
			defineField('Leaves', 'number', { aliases: ['leaf'], min: 0 }),
			defineField('Water', 'number', {
				unit: isUsSystem ? 'US fl oz' : 'ml',
				meaning: 'amount',
				aliases: ['watered'],
				min: 0,
			}),
			defineField('Fed', 'bool', {
				aliases: ['fertilised', 'fertilized', 'fertiliser', 'fertilizer'],
			}),
			defineField('Species', 'text', { shouldPrefill: true }),
		],
		formulas: [],
		headlineFieldIds: ['Height'],
		exampleNote: isUsSystem
			? '17 inches tall, 9 leaves, watered 8 fl oz'
			: '42 cm tall, 9 leaves, watered 250 ml',
	};
}

export function createAquariumTemplate({ temperatureUnit }: LocaleSettings): TopicTemplate {
	return {
		key: 'aquarium',
		group: 'home',
		name: 'Aquarium',
		icon: 'fish',
		color: 'blue',
		fields: [
			defineField('pH', 'number', { min: 0, max: 14 }),
			defineField('Alkalinity', 'number', { unit: 'dKH', aliases: ['alk', 'kh'], min: 0 }),
			defineField('Temperature', 'number', { unit: temperatureUnit, aliases: ['temp'] }),
			defineField('Nitrate', 'number', { unit: 'ppm', aliases: ['NO3'], min: 0 }),
			defineField('Nitrite', 'number', { unit: 'ppm', aliases: ['NO2'], min: 0 }),
			defineField('Ammonia', 'number', { unit: 'ppm', aliases: ['NH3'], min: 0 }),
		],
		formulas: [],
		headlineFieldIds: ['pH'],
		exampleNote: 'pH 8.1, 9 dKH, nitrate 5 ppm',
	};
}

export function createReefTankTemplate({ temperatureUnit }: LocaleSettings): TopicTemplate {
	return {
		key: 'reef-tank',
		group: 'home',
		name: 'Reef tank',
		icon: 'waves',
		color: 'teal',
		fields: [
			defineField('Alkalinity', 'number', { unit: 'dKH', aliases: ['alk', 'kh'], min: 0 }),
			defineField('Calcium', 'number', { unit: 'ppm', aliases: ['Ca', 'calc'], min: 0 }),
			defineField('Magnesium', 'number', { unit: 'ppm', aliases: ['Mg', 'mag'], min: 0 }),
			defineField('Nitrate', 'number', { unit: 'ppm', aliases: ['NO3'], min: 0 }),
			defineField('Phosphate', 'number', { unit: 'ppm', aliases: ['PO4', 'phos'], min: 0 }),
			// Without a unit, since it is measured in ppt or as a specific gravity.
			defineField('Salinity', 'number', { aliases: ['sg', 'sal'], min: 0 }),
			defineField('pH', 'number', { min: 0, max: 14 }),
			defineField('Temperature', 'number', { unit: temperatureUnit, aliases: ['temp'] }),
			defineField('Tank', 'text', { isEntryName: true, shouldPrefill: true }),
		],
		formulas: [],
		headlineFieldIds: ['Alkalinity'],
		exampleNote: 'Alk 8.4, calcium 430, NO3 5',
	};
}

export function createMeterTemplate(): TopicTemplate {
	return {
		key: 'meter',
		group: 'home',
		name: 'Meter',
		icon: 'gauge',
		color: 'yellow',
		fields: [
			defineField('Reading', 'number', {
				unit: 'kWh',
				meaning: 'meter',
				required: true,
				aliases: ['meter'],
				min: 0,
			}),
		],
		formulas: [],
		headlineFieldIds: ['Reading'],
		exampleNote: '14310 kWh',
	};
}

function createEconomyFormula({ measurementSystem }: LocaleSettings): Formula {
	const distance = { changeOf: 'Odometer' };
	switch (measurementSystem) {
		case 'metric':
			return defineFormula('Consumption', ['Litres', '÷', distance, '×', 100]);
		case 'uk':
			return defineFormula(
				'Economy',
				[distance, '÷', 'Litres', '×', LITRES_PER_UK_GALLON],
				'mpg',
			);
		case 'us':
			return defineFormula('Economy', [distance, '÷', 'Gallons'], 'mpg');
	}
}

export function createFuelTemplate(localeSettings: LocaleSettings): TopicTemplate {
	const { measurementSystem } = localeSettings;
	const isUsSystem = measurementSystem === 'us';
	const volumeName = isUsSystem ? 'Gallons' : 'Litres';
	const economyFormula = createEconomyFormula(localeSettings);
	return {
		key: 'fuel',
		group: 'home',
		name: 'Fuel',
		icon: 'car',
		color: 'slate',
		fields: [
			defineField('Odometer', 'number', {
				unit: measurementSystem === 'metric' ? 'km' : 'mi',
				meaning: 'meter',
				aliases: ['odo', 'mileage'],
				min: 0,
			}),
			defineField(volumeName, 'number', {
				unit: isUsSystem ? 'US gal' : 'l',
				meaning: 'amount',
				aliases: ['fuel', 'filled'],
				min: 0,
				max: 1000,
			}),
			defineField('Cost', 'number', {
				unit: { metric: undefined, uk: '£', us: '$' }[measurementSystem],
				meaning: 'amount',
				aliases: ['paid', 'total'],
				min: 0,
			}),
			defineField('Car', 'text', { isEntryName: true, shouldPrefill: true }),
		],
		formulas: [economyFormula],
		headlineFieldIds: [economyFormula.id],
		cardFieldIds: [volumeName, economyFormula.id, 'Cost'],
		exampleNote: {
			metric: '38.2 l at 48912 km, paid 64',
			uk: '38.2 l at 30392 mi, paid 55',
			us: '10.1 gal at 30392 mi, paid 35',
		}[measurementSystem],
	};
}
