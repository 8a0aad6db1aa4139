import { pairFields } from '@/domain/community/field-mapping';
import type { FieldDef } from '@tare/protocol/field';
import { MAX_FIELD_COUNT } from '@tare/protocol/limits';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { type FieldMapping, type PartnerLink, UNPAIRED_FIELD_ID } from './partner-link';

export interface PartnerFieldPair {
	readonly localField: FieldDef;
	readonly partnerField: FieldDef;
}

/** Pairs by `mapping`, and otherwise by name. The values of a pair are always convertible. */
export function pairPartnerFields(
	topic: TopicSnapshot,
	partnerFields: readonly FieldDef[],
	mapping: FieldMapping,
): PartnerFieldPair[] {
	const fields = partnerFields.filter(({ id }) => mapping[id] !== UNPAIRED_FIELD_ID);
	return pairFields(topic, { ...topic, fields }, mapping).map(
		({ localField, communityField }) => ({ localField, partnerField: communityField }),
	);
}

/** Adds the pairs that are made by name, so that renaming either field does not undo them. */
export function completeFieldMapping(
	topic: TopicSnapshot,
	partnerFields: readonly FieldDef[],
	mapping: FieldMapping,
): FieldMapping {
	const completeMapping = { ...mapping };
	for (const { localField, partnerField } of pairPartnerFields(topic, partnerFields, mapping)) {
		completeMapping[partnerField.id] = localField.id;
	}
	return completeMapping;
}

/** Counts the partner's field `fieldId` as `localFieldId`, which no other field then counts as. */
export function assignField(
	mapping: FieldMapping,
	partnerFields: readonly FieldDef[],
	fieldId: string,
	localFieldId: string,
): FieldMapping {
	const displacedField = partnerFields.find(({ id }) => mapping[id] === localFieldId);
	return {
		...mapping,
		...(displacedField && { [displacedField.id]: UNPAIRED_FIELD_ID }),
		[fieldId]: localFieldId,
	};
}

/** Records the fields that a partner has sent. Returns `link` itself if all are known. */
export function addPartnerFields(
	link: PartnerLink,
	topic: TopicSnapshot,
	fields: readonly FieldDef[],
): PartnerLink {
	const fieldById = new Map(link.partnerFields.map((field) => [field.id, field]));
	const newFields = fields.filter(({ id, name, unit }) => {
		const knownField = fieldById.get(id);
		return knownField?.name !== name || knownField.unit !== unit;
	});
	if (newFields.length === 0) return link;

	for (const field of newFields) fieldById.set(field.id, field);
	const partnerFields = [...fieldById.values()].slice(-MAX_FIELD_COUNT);
	const mapping = completeFieldMapping(topic, partnerFields, link.localFieldIdByFieldId);
	return { ...link, partnerFields, localFieldIdByFieldId: mapping };
}
