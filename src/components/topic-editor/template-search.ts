import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { foldText } from '@/domain/fold-text';
import type { Formatter } from '@/domain/format/formatter';
import type { TemplateGroup, TopicTemplate } from '@/domain/templates/template-fields';

export const GROUP_TITLES: Readonly<Record<TemplateGroup, MessageDescriptor>> = {
	everyday: msg({ message: 'Every day', context: 'Group of templates' }),
	food: msg({ message: 'Food and drink', context: 'Group of templates' }),
	exercise: msg({ message: 'Exercise', context: 'Group of templates' }),
	health: msg({ message: 'Body and care', context: 'Group of templates' }),
	home: msg({ message: 'Home and car', context: 'Group of templates' }),
};

/** What users may call a template, by its key, besides the words that it contains. */
const SEARCH_KEYWORDS: Readonly<Record<string, MessageDescriptor>> = {
	espresso: msg({ message: 'coffee', context: 'Search keywords' }),
	'coffee-count': msg({ message: 'tea cups counter', context: 'Search keywords' }),
	lifting: msg({ message: 'gym workout strength', context: 'Search keywords' }),
	meals: msg({ message: 'diet nutrition', context: 'Search keywords' }),
	glucose: msg({ message: 'diabetes', context: 'Search keywords' }),
	medication: msg({ message: 'pills supplements', context: 'Search keywords' }),
	aquarium: msg({ message: 'fish tank', context: 'Search keywords' }),
	'reef-tank': msg({ message: 'aquarium coral', context: 'Search keywords' }),
	plants: msg({ message: 'garden', context: 'Search keywords' }),
	meter: msg({ message: 'electricity gas water energy', context: 'Search keywords' }),
	fuel: msg({ message: 'petrol diesel gas mpg', context: 'Search keywords' }),
};

export function matchesSearch(
	{ translate }: Formatter,
	{ key, name, group, fields }: TopicTemplate,
	searchText: string,
): boolean {
	const keywords = SEARCH_KEYWORDS[key];
	const fieldWords = fields.flatMap((field) => [field.name, ...(field.choices ?? [])]);
	const text = foldText(
		[name, translate(GROUP_TITLES[group]), keywords && translate(keywords), ...fieldWords].join(
			' ',
		),
	);
	return foldText(searchText)
		.split(/\s+/)
		.every((word) => text.includes(word));
}
