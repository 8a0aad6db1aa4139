import { isSameName } from '@/domain/community/field-mapping';
import { copyTopicSnapshot } from '@/domain/revise-topic';
import { restrictTopic } from '@/domain/sharing/create-shared-entry';
import type { TopicInput } from '@/domain/topic';
import type { FieldDef } from '@tare/protocol/field';
import type { SharedTopic, TopicDefinition } from '@tare/protocol/topic-snapshot';

import { pairPartnerFields } from './partner-fields';

/** Returns the settings without which a partner's figures would differ from the user's. */
function getSummarySettings(field: FieldDef | undefined): Partial<FieldDef> {
	const { meaning, isEntryName, isScale, min, max } = field ?? {};
	return { meaning, isEntryName, ...(isScale && { isScale, min, max }) };
}

/** Returns what an invitation says of `topic`. Choices and aliases stay on the phone. */
export function createOfferedTopic(
	topic: TopicDefinition,
	fieldIds: readonly string[],
): SharedTopic {
	const sharedTopic = restrictTopic(topic, fieldIds);
	const fields = sharedTopic.fields.map((field) => ({
		...field,
		...getSummarySettings(topic.fields.find(({ id }) => id === field.id)),
	}));
	return { ...sharedTopic, fields };
}

function matchesTemplate({ name, fields }: SharedTopic, template: TopicDefinition): boolean {
	if (!isSameName(name, template.name)) return false;
	const pairs = pairPartnerFields(template, fields, {}).filter(
		({ localField, partnerField }) => localField.meaning === partnerField.meaning,
	);
	return pairs.length === fields.length;
}

/** Returns the new topic for an invitation: its template, in the user's units, or else a copy. */
export function createTopicFromOffer(
	offeredTopic: SharedTopic,
	templates: readonly TopicDefinition[],
	createUuid: () => string,
): TopicInput {
	const template = templates.find((candidate) => matchesTemplate(offeredTopic, candidate));
	return {
		...copyTopicSnapshot(template ?? offeredTopic, createUuid),
		defaultVisibility: 'private',
	};
}
