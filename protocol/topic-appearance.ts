export const TOPIC_COLORS = [
	'orange',
	'rose',
	'indigo',
	'blue',
	'green',
	'yellow',
	'violet',
	'teal',
	'slate',
] as const;

export const TOPIC_ICONS = [
	'ruler',
	'coffee',
	'droplet',
	'footprints',
	'dumbbell',
	'utensils',
	'scale',
	'heart-pulse',
	'sprout',
	'fish',
	'moon',
	'thermometer',
	'bike',
	'timer',
	'flask',
	'pill',
	'baby',
	'paw',
	'car',
	'zap',
	'cloud-rain',
	'wheat',
	'book',
	'mountain',
] as const;

export type TopicColor = (typeof TOPIC_COLORS)[number];
export type TopicIconName = (typeof TOPIC_ICONS)[number];
