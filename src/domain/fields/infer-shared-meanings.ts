import { isSameName, pairFields } from '@/domain/community/field-mapping';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { normalizeField } from './field-behavior';
import { suggestMeaning } from './suggest-meaning';

/** A template is recognised by its name, or by having all of at least two fields. */
function findTemplate(
	topic: TopicSnapshot,
	templates: readonly TopicSnapshot[],
): TopicSnapshot | undefined {
	const fieldCount = topic.fields.length;
	return (
		templates.find(({ name }) => isSameName(name, topic.name)) ??
		templates.find(
			(template) => fieldCount > 1 && pairFields(template, topic).length === fieldCount,
		)
	);
}

/**
 * A shared entry or community topic has only names, types and units. This gives each field the
 * meaning that it has in a matching template, or else the one that its name and unit suggest.
 */
export function inferSharedMeanings(
	topic: TopicSnapshot,
	templates: readonly TopicSnapshot[],
): TopicSnapshot {
	const template = findTemplate(topic, templates);
	const pairs = template ? pairFields(template, topic) : [];
	const fields = topic.fields.map((field) => {
		const templateField = pairs.find(
			({ communityField }) => communityField === field,
		)?.localField;
		const meaning = templateField ? templateField.meaning : suggestMeaning(field);
		return normalizeField({ ...field, meaning, isEntryName: templateField?.isEntryName });
	});
	return { ...topic, fields };
}
