import type { LocaleSettings } from '@/domain/locale-settings';
import type { FieldDef } from '@tare/protocol/field';

import { defineCalculation, defineField, type TopicTemplate } from './template-fields';

function createBrewFields({ temperatureUnit }: LocaleSettings): FieldDef[] {
	return [
		defineField('Grind', 'number', {
			aliases: ['setting', 'grinder', 'clicks'],
			shouldPrefill: true,
		}),
		defineField('Temperature', 'number', {
			unit: temperatureUnit,
			aliases: ['temp'],
			min: 0,
			max: temperatureUnit === '°C' ? 100 : 212,
		}),
		defineField('Rating', 'number', { aliases: ['score', 'taste'], min: 0, max: 10 }),
		defineField('Bean', 'text', { aliases: ['beans'], shouldPrefill: true }),
	];
}

export function createEspressoTemplate(localeSettings: LocaleSettings): TopicTemplate {
	return {
		name: 'Espresso',
		icon: 'coffee',
		color: 'orange',
		fields: [
			defineField('Dose', 'number', { unit: 'g', aliases: ['in'], min: 1, max: 50 }),
			defineField('Yield', 'number', { unit: 'g', aliases: ['out'], min: 1, max: 300 }),
			defineField('Time', 'number', { unit: 's', aliases: ['shot time'], min: 1, max: 300 }),
			...createBrewFields(localeSettings),
		],
		calculatedFields: [defineCalculation('Ratio', 'Yield', 'divide', 'Dose')],
		headlineFieldIds: ['Time'],
		exampleNote: '18 g in, 40 g out in 27 s',
	};
}

export function createPourOverTemplate(localeSettings: LocaleSettings): TopicTemplate {
	return {
		name: 'Pour-over',
		icon: 'droplet',
		color: 'yellow',
		fields: [
			defineField('Coffee', 'number', {
				unit: 'g',
				aliases: ['dose', 'grounds'],
				min: 1,
				max: 150,
			}),
			defineField('Water', 'number', { unit: 'g', aliases: ['poured'], min: 30, max: 3000 }),
			defineField('Time', 'duration', {
				aliases: ['brew time', 'total', 'drawdown'],
				max: 3600,
			}),
			...createBrewFields(localeSettings),
		],
		calculatedFields: [defineCalculation('Ratio', 'Water', 'divide', 'Coffee')],
		headlineFieldIds: ['Time'],
		exampleNote: '15 g coffee, 250 g water in 3:10',
	};
}

export function createMealsTemplate(): TopicTemplate {
	return {
		name: 'Meals',
		icon: 'utensils',
		color: 'green',
		fields: [
			defineField('Calories', 'number', {
				unit: 'kcal',
				aliases: ['cal', 'cals', 'energy'],
				min: 0,
				max: 10_000,
			}),
			defineField('Protein', 'number', { unit: 'g', aliases: ['p'], min: 0 }),
			defineField('Carbs', 'number', { unit: 'g', aliases: ['c', 'carbohydrates'], min: 0 }),
			defineField('Fat', 'number', { unit: 'g', aliases: ['f'], min: 0 }),
			defineField('Dish', 'text'),
			defineField('Homemade', 'bool'),
		],
		calculatedFields: [],
		headlineFieldIds: ['Calories'],
		exampleNote: '620 kcal, 38 g protein, 55 g carbs',
	};
}
