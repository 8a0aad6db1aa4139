import { msg } from '@lingui/core/macro';

import { formatList } from '@/components/ui/common-text';
import { getVisibleFields } from '@/domain/columns';
import { type FieldPair, isSameName } from '@/domain/community/field-mapping';
import type { Formatter } from '@/domain/format/formatter';
import type { FieldDef } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

export function describeField({ name, unit }: FieldDef): string {
	return unit ? `${name}\u00a0(${unit})` : name;
}

/** Returns, for example, "Dose (g), Time (s), Bean". */
export function describeFields(topic: TopicSnapshot): string {
	return getVisibleFields(topic).map(describeField).join(', ');
}

function describeDifference(
	{ translate }: Formatter,
	{ localField, communityField }: FieldPair,
): string[] {
	const localFieldName = describeField(localField);
	const communityFieldName = describeField(communityField);
	return isSameName(localFieldName, communityFieldName)
		? []
		: [translate(msg`${localFieldName} is posted as ${communityFieldName}`)];
}

/** Says which fields of `communityTopic` the user's topic has too, and which of them differ. */
export function describeFieldPairs(
	formatter: Formatter,
	pairs: readonly FieldPair[],
	communityTopic: TopicSnapshot,
): string {
	if (pairs.length === 0) return formatter.translate(msg`Has none of these fields`);
	const fieldNames = formatList(
		formatter,
		pairs.map(({ communityField }) => communityField.name),
	);
	const summary =
		pairs.length === getVisibleFields(communityTopic).length
			? formatter.translate(msg`Has all these fields`)
			: formatter.translate(msg`Has only ${fieldNames}`);
	return [summary, ...pairs.flatMap((pair) => describeDifference(formatter, pair))].join('\n');
}
