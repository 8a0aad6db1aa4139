import { greatest } from 'd3-array';

import type { TopicInput } from '@/domain/topic';
import type { FieldDef } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

/** Two shared names can be a coincidence: a medication log also has "Dose" and "Time". */
const MIN_SHARED_FIELD_COUNT = 3;

function findTemplateField(template: TopicSnapshot, { name }: FieldDef): FieldDef | undefined {
	return template.fields.find((field) => field.name.toLowerCase() === name.toLowerCase());
}

/**
 * Gives an inferred topic the icon, aliases, meanings and "Keep last value" of the template that shares
 * the most field names with it. It takes no unit or limit, which could change or reject a row.
 */
export function applyClosestTemplate(
	topic: TopicInput,
	templates: readonly TopicSnapshot[],
): TopicInput {
	const countSharedFields = (template: TopicSnapshot): number =>
		topic.fields.filter((field) => findTemplateField(template, field)).length;
	const template = greatest(templates, countSharedFields);
	if (!template || countSharedFields(template) < MIN_SHARED_FIELD_COUNT) return topic;

	const fields = topic.fields.map((field) => {
		const { aliases, shouldPrefill, type, meaning } =
			findTemplateField(template, field) ?? field;
		return {
			...field,
			aliases,
			shouldPrefill,
			meaning: type === field.type ? meaning : field.meaning,
		};
	});
	return { ...topic, icon: template.icon, fields };
}
