import type { LocaleSettings } from '@/domain/locale-settings';

import { defineField, type TopicTemplate } from './template-fields';

export function createWaterTemplate({ measurementSystem }: LocaleSettings): TopicTemplate {
	const isUsSystem = measurementSystem === 'us';
	return {
		key: 'water',
		group: 'everyday',
		name: 'Water',
		icon: 'glass-water',
		color: 'blue',
		fields: [
			defineField('Amount', 'number', {
				unit: isUsSystem ? 'US fl oz' : 'ml',
				meaning: 'amount',
				required: true,
				aliases: ['water', 'drank'],
				min: 0,
				max: isUsSystem ? 350 : 10_000,
			}),
		],
		formulas: [],
		headlineFieldIds: ['Amount'],
		oneTapValues: { Amount: isUsSystem ? 8 : 250 },
		exampleNote: isUsSystem ? '16 fl oz with lunch' : '500 ml with lunch',
	};
}

export function createCoffeeCountTemplate(): TopicTemplate {
	return {
		key: 'coffee-count',
		group: 'everyday',
		name: 'Coffee count',
		icon: 'coffee',
		color: 'orange',
		fields: [],
		formulas: [],
		headlineFieldIds: [],
		oneTapValues: {},
		exampleNote: 'Flat white on the way in',
	};
}

export function createHabitTemplate(): TopicTemplate {
	return {
		key: 'habit',
		group: 'everyday',
		name: 'Habit',
		icon: 'check',
		color: 'green',
		fields: [defineField('Done', 'bool', { required: true, aliases: ['did it'] })],
		formulas: [],
		headlineFieldIds: ['Done'],
		oneTapValues: { Done: true },
		exampleNote: 'Done before breakfast',
	};
}

export function createMoodTemplate(): TopicTemplate {
	return {
		key: 'mood',
		group: 'everyday',
		name: 'Mood',
		icon: 'smile',
		color: 'yellow',
		fields: [
			defineField('Mood', 'number', { isScale: true, min: 1, max: 5 }),
			defineField('Energy', 'number', { isScale: true, min: 1, max: 5 }),
			defineField('Feelings', 'text', {
				choices: ['Calm', 'Happy', 'Focused', 'Tired', 'Stressed', 'Sad'],
				allowsMultipleChoices: true,
			}),
		],
		formulas: [],
		headlineFieldIds: ['Mood'],
		exampleNote: 'Mood 4, energy 3, calm',
	};
}
