import { type Column, getColumns, getHeadlineColumns, isNumericField } from '@/domain/columns';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

/** Includes hidden fields, which keep their values and their helpers. */
export function listHelperColumns(topic: TopicSnapshot): Column[] {
	const hiddenFields = topic.fields.filter(({ isHidden }) => isHidden);
	return [...getColumns(topic), ...hiddenFields].filter(isNumericField);
}

export function findHelperColumn(topic: TopicSnapshot, fieldId: string): Column | undefined {
	return listHelperColumns(topic).find(({ id }) => id === fieldId);
}

/** Returns undefined if the topic has no numeric field, and so can have no helper. */
export function findDefaultHelperColumn(topic: TopicSnapshot): Column | undefined {
	return getHeadlineColumns(topic).find(isNumericField) ?? listHelperColumns(topic)[0];
}
