import { pairFields } from '@/domain/community/field-mapping';
import type { FieldDef } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { type FieldMapping, UNPAIRED_FIELD_ID } from './partner-link';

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
