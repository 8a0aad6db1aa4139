import { least } from 'd3-array';

import { TOPIC_COLORS, type TopicColor, type TopicIconName } from '@tare/protocol/topic-appearance';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { foldText } from './fold-text';

export type TopicAppearance = Pick<TopicSnapshot, 'icon' | 'color'>;

/** The first row with a word of the topic's name wins, so specific subjects precede general ones. */
const ICON_KEYWORDS: readonly (readonly [TopicIconName, string])[] = [
	['baby', 'baby infant newborn nappy nappies diaper breastfeeding pumping'],
	['paw', 'dog cat puppy kitten pet horse'],
	['fish', 'aquarium reef fish fishing tank pond'],
	['car', 'car fuel petrol diesel mileage odometer mpg vehicle driving'],
	['gauge', 'meter gas utilities'],
	['zap', 'electricity electric solar power kwh battery'],
	['coffee', 'coffee espresso tea caffeine roast roasting'],
	['bike', 'bike bicycle cycling ride'],
	['mountain', 'hike hiking climb climbing bouldering ski skiing'],
	['footprints', 'run running jog jogging walk walking step'],
	['dumbbell', 'lift lifting gym workout strength exercise training'],
	['waves', 'swim swimming pool rowing surfing'],
	['moon', 'sleep nap bedtime'],
	['droplet', 'glucose sugar diabetes insulin humidity'],
	['heart-pulse', 'bp blood heart pulse hrv'],
	['pill', 'medication medicine med pill supplement vitamin'],
	['activity', 'symptom migraine headache pain'],
	['smile', 'mood feeling stress anxiety happiness'],
	['sprout', 'plant garden harvest seedling'],
	['wheat', 'bread sourdough baking dough'],
	['flask', 'brew brewing beer wine kombucha fermentation lab'],
	['utensils', 'meal food calorie diet nutrition protein'],
	['glass-water', 'water hydration drink'],
	['cloud-rain', 'rain rainfall weather'],
	['thermometer', 'temperature fever'],
	['scale', 'weight weigh body'],
	['book', 'book page study'],
	['check', 'habit chore'],
	['timer', 'time meditation fasting practice'],
];

export function chooseTopicIcon(name: string): TopicIconName {
	const words = foldText(name).match(/\p{L}+/gu) ?? [];
	const stems = new Set(words.flatMap((word) => [word, word.replace(/s$/, '')]));
	const [icon = 'ruler'] =
		ICON_KEYWORDS.find(([, keywords]) =>
			keywords.split(' ').some((keyword) => stems.has(keyword)),
		) ?? [];
	return icon;
}

/** Returns the colour that the fewest of `existingTopics` have; `preferredColor` wins a tie. */
export function chooseTopicColor(
	existingTopics: readonly Pick<TopicAppearance, 'color'>[],
	preferredColor: TopicColor = TOPIC_COLORS[0],
): TopicColor {
	const countUses = (color: TopicColor): number =>
		existingTopics.filter((topic) => topic.color === color).length;
	return least([preferredColor, ...TOPIC_COLORS], countUses) ?? preferredColor;
}

export function chooseTopicAppearance(
	name: string,
	existingTopics: readonly Pick<TopicAppearance, 'color'>[],
): TopicAppearance {
	return { icon: chooseTopicIcon(name), color: chooseTopicColor(existingTopics) };
}
