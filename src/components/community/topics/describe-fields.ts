import { getVisibleFields } from '@/domain/columns';
import type { FieldPair } from '@/domain/community/field-mapping';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

/** Returns, for example, "Dose (g), Time (s), Bean". */
export function describeFields(topic: TopicSnapshot): string {
	return getVisibleFields(topic)
		.map(({ name, unit }) => (unit ? `${name}\u00a0(${unit})` : name))
		.join(', ');
}

/** Names the user's fields that the community topic has too. */
export function describeFieldPairs(pairs: readonly FieldPair[]): string {
	if (pairs.length === 0) return 'No fields match';
	return `Matches ${pairs.map(({ localField }) => localField.name).join(', ')}`;
}
