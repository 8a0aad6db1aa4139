import { parseNote } from '@/domain/parser/parse-note';
import { buildTopicProfile } from '@/domain/parser/topic-profile';
import { createTopicTemplates } from '@/domain/templates/topic-templates';

import { buildField } from './builders';

export function buildFields(overridesByName) {
	return Object.entries(overridesByName).map(([name, overrides]) =>
		buildField({ id: name, name, ...overrides }),
	);
}

export const brewFields = buildFields({
	dose: { unit: 'g' },
	yield: { unit: 'g' },
	time: { type: 'duration' },
	grind: {},
	temperature: { unit: '°C', min: 70, max: 100 },
	rating: { min: 0, max: 10 },
	bean: { type: 'text' },
	roasted: { type: 'date' },
	milk: { type: 'bool' },
	sugar: { type: 'bool' },
});
export const liftFields = buildFields({ weight: { unit: 'kg' }, reps: {}, sets: {} });
export const runFields = buildFields({
	distance: { unit: 'km' },
	time: { type: 'duration' },
	pulse: { unit: 'bpm', aliases: ['hr'] },
	climb: { unit: 'm' },
});
export const knitFields = buildFields({
	rows: {},
	stitches: {},
	length: { unit: 'cm' },
	needle: { unit: 'mm' },
	yarn: { unit: 'g' },
	time: { type: 'duration' },
});

export const PARSE_OPTIONS = { locale: 'en-GB', referenceTime: new Date(2027, 0, 9, 9) };
export const TEMPLATES = createTopicTemplates({
	locale: 'en-GB',
	measurementSystem: 'metric',
	temperatureUnit: '°C',
});

export function getTemplateFields(templateKey) {
	return TEMPLATES.find(({ key }) => key === templateKey).fields;
}

export function parseText(text, fields, locale = 'en-GB') {
	return parseNote(text, fields, { ...PARSE_OPTIONS, locale });
}

export function parseWithHistory(text, fields, entries) {
	return parseNote(text, fields, {
		...PARSE_OPTIONS,
		profile: buildTopicProfile(fields, entries),
	});
}
