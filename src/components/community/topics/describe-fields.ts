import { joinNames } from '@/components/sharing/sharing-text';
import { getVisibleFields } from '@/domain/columns';
import { type FieldPair, isSameName } from '@/domain/community/field-mapping';
import type { FieldDef } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

export function describeField({ name, unit }: FieldDef): string {
	return unit ? `${name}\u00a0(${unit})` : name;
}

/** Returns, for example, "Dose (g), Time (s), Bean". */
export function describeFields(topic: TopicSnapshot): string {
	return getVisibleFields(topic).map(describeField).join(', ');
}

function describeDifference({ localField, communityField }: FieldPair): string[] {
	const localText = describeField(localField);
	const communityText = describeField(communityField);
	return isSameName(localText, communityText)
		? []
		: [`${localText} is posted as ${communityText}`];
}

/** Says which fields of `communityTopic` the user's topic has too, and which of them differ. */
export function describeFieldPairs(
	pairs: readonly FieldPair[],
	communityTopic: TopicSnapshot,
): string {
	if (pairs.length === 0) return 'Has none of these fields';
	const summary =
		pairs.length === getVisibleFields(communityTopic).length
			? 'Has all these fields'
			: `Has only ${joinNames(pairs.map(({ communityField }) => communityField.name))}`;
	return [summary, ...pairs.flatMap(describeDifference)].join('\n');
}
