import { getVisibleFields } from '@/domain/columns';
import { createSameNameFilter } from '@/domain/fields/entry-name';
import { type Measurement, ReadingHistory } from '@/domain/fields/reading-history';
import type { FieldDef, FieldValues } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

/** A meter's reading that is below the earlier one from which its use would count. */
export interface LowerReading {
	readonly field: FieldDef;
	readonly value: number;
	readonly earlierValue: number;
	readonly earlierEntryId?: string;
}

/** `earlierEntries` precede the entry that has `values`, newest first. */
export function findLowerReadings(
	topic: TopicSnapshot,
	values: FieldValues,
	earlierEntries: Iterable<Measurement>,
): LowerReading[] {
	const hasSameName = createSameNameFilter(topic, values);
	return getVisibleFields(topic).flatMap((field) => {
		const value = values[field.id];
		if (field.meaning !== 'meter' || typeof value !== 'number') return [];
		const { baseline } = new ReadingHistory(field).addEarlierEntries(
			earlierEntries,
			hasSameName,
		);
		return baseline && value < baseline.value
			? { field, value, earlierValue: baseline.value, earlierEntryId: baseline.entryId }
			: [];
	});
}
