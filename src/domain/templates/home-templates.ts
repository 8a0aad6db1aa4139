import type { LocaleSettings } from '@/domain/locale-settings';

import { defineField, type TopicTemplate } from './template-fields';

export function createPlantsTemplate({ measurementSystem }: LocaleSettings): TopicTemplate {
	const isUsSystem = measurementSystem === 'us';
	return {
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
				aliases: ['watered'],
				min: 0,
			}),
			defineField('Fed', 'bool', {
				aliases: ['fertilised', 'fertilized', 'fertiliser', 'fertilizer'],
			}),
			defineField('Species', 'text', { shouldPrefill: true }),
		],
		calculatedFields: [],
		headlineFieldIds: ['Height'],
		exampleNote: isUsSystem
			? '17 inches tall, 9 leaves, watered 8 fl oz'
			: '42 cm tall, 9 leaves, watered 250 ml',
	};
}

export function createAquariumTemplate({ temperatureUnit }: LocaleSettings): TopicTemplate {
	return {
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
		calculatedFields: [],
		headlineFieldIds: ['pH'],
		exampleNote: 'pH 8.1, 9 dKH, nitrate 5 ppm',
	};
}
