import { type Column, getColumns, isNumericField } from '@/domain/columns';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

/** Returns the columns that a new helper can use. */
export function listHelperColumns(topic: TopicSnapshot): Column[] {
	return getColumns(topic).filter(isNumericField);
}

/** Also finds a hidden field, which keeps its values and its helpers. */
export function findHelperColumn(topic: TopicSnapshot, fieldId: string): Column | undefined {
	return [...getColumns(topic), ...topic.fields].find(({ id }) => id === fieldId);
}
