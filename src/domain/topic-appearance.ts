import { least } from 'd3-array';

import { TOPIC_COLORS, type TopicColor, type TopicIconName } from '@tare/protocol/topic-appearance';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { foldText } from './fold-text';

export type TopicAppearance = Pick<TopicSnapshot, 'icon' | 'color'>;

/** The first row with a word of the topic's name wins, so specific subjects precede general ones. */
const ICON_KEYWORDS: readonly (readonly [TopicIconName, string])[] = [
	[
		'baby',
		'baby infant newborn nappy nappies diaper breastfeeding pumping stillen windeln bebe biberon',
	],
	['paw', 'dog cat puppy kitten pet horse hund katze perro gato chien'],
	['fish', 'aquarium reef fish fishing tank pond acuario'],
	[
		'car',
		'car fuel petrol diesel mileage odometer mpg vehicle driving auto tanken coche gasolina voiture carburant',
	],
	['gauge', 'meter gas utilities zahler contador compteur'],
	['zap', 'electricity electric solar power kwh battery strom electricidad electricite'],
	['coffee', 'coffee espresso tea caffeine roast roasting kaffee tee cafe'],
	['bike', 'bike bicycle cycling ride rad radfahren bici velo'],
	['mountain', 'hike hiking climb climbing bouldering ski skiing'],
	['footprints', 'run running jog jogging walk walking step laufen schritte correr paso course'],
	[
		'dumbbell',
		'lift lifting gym workout strength exercise training krafttraining gimnasio pesa musculation',
	],
	['waves', 'swim swimming pool rowing surfing schwimmen natacion natation'],
	['moon', 'sleep nap bedtime schlaf sueno sommeil'],
	['droplet', 'glucose sugar diabetes insulin humidity blutzucker glucosa glycemie'],
	['heart-pulse', 'bp blood heart pulse hrv blutdruck puls tension pulso'],
	['pill', 'medication medicine med pill supplement vitamin medikamente medicacion medicament'],
	['activity', 'symptom migraine headache pain schmerzen migrane dolor douleur'],
	['smile', 'mood feeling stress anxiety happiness stimmung animo humeur'],
	['sprout', 'plant garden harvest seedling pflanzen garten planta plante jardin'],
	['wheat', 'bread sourdough baking dough'],
	['flask', 'brew brewing beer wine kombucha fermentation lab'],
	['utensils', 'meal food calorie diet nutrition protein essen mahlzeiten comida repas'],
	['glass-water', 'water hydration drink wasser agua eau'],
	['cloud-rain', 'rain rainfall weather regen lluvia pluie'],
	['thermometer', 'temperature fever'],
	['scale', 'weight weigh body gewicht peso poids'],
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
