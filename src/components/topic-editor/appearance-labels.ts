import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { TopicColor, TopicIconName } from '@tare/protocol/topic-appearance';

export const ICON_LABELS: Readonly<Record<TopicIconName, MessageDescriptor>> = {
	ruler: msg({ message: 'ruler', context: 'Icon' }),
	coffee: msg({ message: 'coffee', context: 'Icon' }),
	droplet: msg({ message: 'droplet', context: 'Icon' }),
	footprints: msg({ message: 'footprints', context: 'Icon' }),
	dumbbell: msg({ message: 'dumbbell', context: 'Icon' }),
	utensils: msg({ message: 'utensils', context: 'Icon' }),
	scale: msg({ message: 'scale', context: 'Icon of a weighing scale' }),
	'heart-pulse': msg({ message: 'heart', context: 'Icon' }),
	sprout: msg({ message: 'sprout', context: 'Icon' }),
	fish: msg({ message: 'fish', context: 'Icon' }),
	moon: msg({ message: 'moon', context: 'Icon' }),
	thermometer: msg({ message: 'thermometer', context: 'Icon' }),
	bike: msg({ message: 'bike', context: 'Icon' }),
	timer: msg({ message: 'timer', context: 'Icon' }),
	flask: msg({ message: 'flask', context: 'Icon' }),
	pill: msg({ message: 'pill', context: 'Icon' }),
	baby: msg({ message: 'baby', context: 'Icon' }),
	paw: msg({ message: 'paw', context: 'Icon' }),
	car: msg({ message: 'car', context: 'Icon' }),
	zap: msg({ message: 'lightning', context: 'Icon' }),
	'cloud-rain': msg({ message: 'rain', context: 'Icon' }),
	wheat: msg({ message: 'wheat', context: 'Icon' }),
	book: msg({ message: 'book', context: 'Icon' }),
	mountain: msg({ message: 'mountain', context: 'Icon' }),
	'glass-water': msg({ message: 'glass', context: 'Icon' }),
	check: msg({ message: 'tick', context: 'Icon of a check mark' }),
	smile: msg({ message: 'smile', context: 'Icon' }),
	activity: msg({ message: 'activity', context: 'Icon' }),
	gauge: msg({ message: 'gauge', context: 'Icon' }),
	waves: msg({ message: 'waves', context: 'Icon' }),
};

export const COLOR_LABELS: Readonly<Record<TopicColor, MessageDescriptor>> = {
	orange: msg({ message: 'orange', context: 'Colour' }),
	rose: msg({ message: 'rose', context: 'Colour' }),
	indigo: msg({ message: 'indigo', context: 'Colour' }),
	blue: msg({ message: 'blue', context: 'Colour' }),
	green: msg({ message: 'green', context: 'Colour' }),
	yellow: msg({ message: 'yellow', context: 'Colour' }),
	violet: msg({ message: 'violet', context: 'Colour' }),
	teal: msg({ message: 'teal', context: 'Colour' }),
	slate: msg({ message: 'slate', context: 'Colour' }),
};
