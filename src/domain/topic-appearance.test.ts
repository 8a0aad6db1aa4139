import { TOPIC_COLORS } from '@tare/protocol/topic-appearance';

import { chooseTopicColor, chooseTopicIcon } from './topic-appearance';

test.each([
	['Morning runs', 'footprints'],
	['Baby weight', 'baby'],
	['blood_sugar_2026', 'droplet'],
	['Carpets', 'ruler'],
])('%p gets the icon %p', (name, expectedIcon) => {
	expect(chooseTopicIcon(name)).toBe(expectedIcon);
});

test('keeps a preferred colour that is unused', () => {
	expect(chooseTopicColor([{ color: 'orange' }], 'teal')).toBe('teal');
});

test('takes the least used colour once all are in use', () => {
	const topics = [...TOPIC_COLORS, 'orange'].map((color) => ({ color }));

	expect(chooseTopicColor(topics)).toBe('rose');
});
