import { convertFieldValue, pairFields } from '@/domain/community/field-mapping';
import type { Entry } from '@/domain/entry';
import { formatFieldInput } from '@/domain/parser/field-input';
import type { TimeSlicer } from '@/domain/time-slicer';
import type { Topic } from '@/domain/topic';
import type { FieldDef, FieldValue } from '@tare/protocol/field';
import { MAX_TEXT_LENGTH } from '@tare/protocol/limits';
import { validateValue } from '@tare/protocol/validate-values';

export interface MoveRequest {
	/** The user's own entries. Those already in `targetTopic` are left out. */
	readonly entries: readonly Entry[];
	readonly topics: ReadonlyMap<string, Topic>;
	readonly targetTopic: Topic;
	/** The locale of the values that are written into notes. */
	readonly locale: string;
}

/** What becomes of one source field's values. */
export interface FieldMove {
	readonly sourceField: FieldDef;
	/** Absent if the target topic has no field of that name and a convertible unit. */
	readonly targetField?: FieldDef;
	movedCount: number;
	/** The values without a `targetField` or outside its limits. Each is appended to its note. */
	notedCount: number;
}

export type MoveError =
	| { readonly code: 'required'; readonly field: FieldDef }
	| { readonly code: 'note-too-long'; readonly field?: undefined };

export interface MovePlan {
	readonly request: MoveRequest;
	readonly movedEntries: readonly Entry[];
	/** Only the fields that have values. */
	readonly fieldMoves: readonly Readonly<FieldMove>[];
	/** One per entry that cannot move. Any of them prevents the whole move. */
	readonly errors: readonly MoveError[];
}

function createFieldMoves(sourceTopic: Topic, targetTopic: Topic): FieldMove[] {
	// An empty mapping makes hidden source fields pair too.
	const pairs = pairFields(sourceTopic, targetTopic, {});
	return sourceTopic.fields.map((sourceField) => ({
		sourceField,
		targetField: pairs.find(({ localField }) => localField === sourceField)?.communityField,
		movedCount: 0,
		notedCount: 0,
	}));
}

function formatNoteLine(field: FieldDef, value: FieldValue, locale: string): string {
	return `${field.name}: ${formatFieldInput(field, value, locale)} ${field.unit ?? ''}`.trim();
}

/** Returns `entry` as a private entry of the target topic, and counts its values in `fieldMoves`. */
function moveEntry(entry: Entry, fieldMoves: readonly FieldMove[], request: MoveRequest): Entry {
	const values: Record<string, FieldValue> = {};
	const noteLines = entry.rawText === undefined ? [] : [entry.rawText];
	const replacedMeterIds: string[] = [];
	for (const fieldMove of fieldMoves) {
		const { sourceField, targetField } = fieldMove;
		const value = entry.values[sourceField.id];
		if (value === undefined) continue;

		const targetValue = convertFieldValue(value, sourceField, targetField ?? sourceField);
		if (!targetField || validateValue(targetField, targetValue)) {
			noteLines.push(formatNoteLine(sourceField, value, request.locale));
			fieldMove.notedCount += 1;
			continue;
		}
		values[targetField.id] = targetValue;
		if (entry.replacedMeterIds?.includes(sourceField.id)) replacedMeterIds.push(targetField.id);
		fieldMove.movedCount += 1;
	}
	return {
		...entry,
		topicId: request.targetTopic.id,
		values,
		rawText: noteLines.length > 0 ? noteLines.join('\n') : undefined,
		replacedMeterIds: replacedMeterIds.length > 0 ? replacedMeterIds : undefined,
		visibility: 'private',
		grants: [],
	};
}

function findMoveError({ values, rawText = '' }: Entry, { fields }: Topic): MoveError | undefined {
	const field = fields.find((candidate) => validateValue(candidate, values[candidate.id]));
	if (field) return { code: 'required', field };
	return rawText.length > MAX_TEXT_LENGTH ? { code: 'note-too-long' } : undefined;
}

/** Maps fields by name and unit. The preview and the move itself both use the result. */
export async function planMove(request: MoveRequest, slicer: TimeSlicer): Promise<MovePlan> {
	const { entries, topics, targetTopic } = request;
	const fieldMovesByTopicId = new Map(
		[...topics.values()]
			.filter(({ id }) => id !== targetTopic.id)
			.map((topic) => [topic.id, createFieldMoves(topic, targetTopic)]),
	);
	const movedEntries: Entry[] = [];
	const errors: MoveError[] = [];
	await slicer.visitItems(entries, (entry) => {
		const topicMoves = fieldMovesByTopicId.get(entry.topicId);
		if (!topicMoves) return;
		const movedEntry = moveEntry(entry, topicMoves, request);
		const error = findMoveError(movedEntry, targetTopic);
		movedEntries.push(movedEntry);
		if (error) errors.push(error);
	});
	const fieldMoves = [...fieldMovesByTopicId.values()]
		.flat()
		.filter(({ movedCount, notedCount }) => movedCount + notedCount > 0);
	return { request, movedEntries, fieldMoves, errors };
}
