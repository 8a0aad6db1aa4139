import { getVisibleFields } from '@/domain/columns';
import type { FieldPair } from '@/domain/community/field-mapping';
import type { FieldDef } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

export function describeField({ name, unit }: FieldDef): string {
	return unit ? `${name}\u00a0(${unit})` : name;
}

/** Returns, for example, "Dose (g), Time (s), Bean". */
export function describeFields(topic: TopicSnapshot): string {
	return getVisibleFields(topic).map(describeField).join(', ');
}

/** Says which fields of `communityTopic` the user's topic has too. */
export function describeFieldPairs(
	pairs: readonly FieldPair[],
	communityTopic: TopicSnapshot,
): string {
	if (pairs.length === 0) return 'Has none of these fields';
	if (pairs.length === getVisibleFields(communityTopic).length) return 'Has all these fields';
	return `Has ${pairs.map(({ communityField }) => communityField.name).join(', ')}`;
}
