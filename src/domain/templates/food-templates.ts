import type { LocaleSettings } from '@/domain/locale-settings';
import type { FieldDef } from '@tare/protocol/field';

import { defineField, defineFormula, type TopicTemplate } from './template-fields';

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
		defineField('Rating', 'number', {
			isScale: true,
			aliases: ['score', 'taste'],
			min: 0,
			max: 10,
		}),
		defineField('Bean', 'text', { isEntryName: true, aliases: ['beans'], shouldPrefill: true }),
	];
}

export function createEspressoTemplate(localeSettings: LocaleSettings): TopicTemplate {
	return {
		key: 'espresso',
		group: 'food',
		name: 'Espresso',
		icon: 'coffee',
		color: 'orange',
		fields: [
			defineField('Dose', 'number', { unit: 'g', aliases: ['in'], min: 1, max: 50 }),
			defineField('Yield', 'number', { unit: 'g', aliases: ['out'], min: 1, max: 300 }),
			defineField('Time', 'number', { unit: 's', aliases: ['shot time'], min: 1, max: 300 }),
			...createBrewFields(localeSettings),
		],
		formulas: [defineFormula('Ratio', ['Yield', '÷', 'Dose'])],
		headlineFieldIds: ['Time'],
		exampleNote: '18 g in, 40 g out in 27 s',
	};
}

export function createPourOverTemplate(localeSettings: LocaleSettings): TopicTemplate {
	return {
		key: 'pour-over',
		group: 'food',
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
		formulas: [defineFormula('Ratio', ['Water', '÷', 'Coffee'])],
		headlineFieldIds: ['Time'],
		exampleNote: '15 g coffee, 250 g water in 3:10',
	};
}

export function createMealsTemplate(): TopicTemplate {
	return {
		key: 'meals',
		group: 'food',
		name: 'Meals',
		icon: 'utensils',
		color: 'green',
		fields: [
			defineField('Calories', 'number', {
				unit: 'kcal',
				meaning: 'amount',
				aliases: ['cal', 'cals', 'energy'],
				min: 0,
				max: 10_000,
			}),
			defineField('Protein', 'number', {
				unit: 'g',
				meaning: 'amount',
				aliases: ['p'],
				min: 0,
			}),
			defineField('Carbs', 'number', {
				unit: 'g',
				meaning: 'amount',
				aliases: ['c', 'carbohydrates'],
				min: 0,
			}),
			defineField('Fat', 'number', { unit: 'g', meaning: 'amount', aliases: ['f'], min: 0 }),
			defineField('Dish', 'text', { isEntryName: true }),
			defineField('Homemade', 'bool'),
		],
		formulas: [],
		headlineFieldIds: ['Calories'],
		exampleNote: '620 kcal, 38 g protein, 55 g carbs',
	};
}
