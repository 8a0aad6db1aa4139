import { least } from 'd3-array';

import type { EntryDraft, PartEdit, PartKey } from '@/domain/entry-draft';
import { findEntryNameField } from '@/domain/fields/entry-name';
import { parseEntries } from '@/domain/parser/parse-entries';
import type { ParsedEntry, TimeSuggestion } from '@/domain/parser/parse-result';
import type { FieldDef, FieldValues } from '@tare/protocol/field';
import { MAX_TEXT_LENGTH } from '@tare/protocol/limits';

import { type DraftContext, getNoteOptions } from './draft-context';
import { getKeptValues, getRepeatedValues, type ValueHistory } from './field-history';
import { type ResolvedDraft, resolveDraft, resolveParsedEntry } from './resolve-draft';
import { hasOverlap } from './text-ranges';

/** One of the entries that a note makes. */
export interface DraftPart {
	readonly key: PartKey;
	/** The draft as it applies to this entry. Change it through `updatePart`. */
	readonly draft: EntryDraft;
	readonly resolvedDraft: ResolvedDraft;
}

export interface SplitDraft {
	/** The whole note as one entry. If there are `parts`, it holds only the time that they share. */
	readonly resolvedDraft: ResolvedDraft;
	/** In text order. Empty if the draft saves as one entry, unless that was corrected as one of several. */
	readonly parts: readonly DraftPart[];
	/** The number of entries in the note, even if the user keeps it as one. */
	readonly parsedEntryCount: number;
}

function hasKeyValues({ values }: ParsedEntry, key: PartKey): boolean {
	return Object.entries(key.values).every(([id, value]) => values[id] === value);
}

/**
 * Finds the entry of `key` after the note has changed. If its text is a list that has gained or lost
 * items, the nearest item with the same values takes precedence over the one at its index.
 */
function findPartEntry(key: PartKey, entries: readonly ParsedEntry[]): ParsedEntry | undefined {
	const candidates = entries.filter((entry) => hasOverlap(entry, key));
	if (candidates.length === key.partCount) return candidates[key.index];
	const nearestEntry = least(
		candidates.filter((entry) => hasKeyValues(entry, key)),
		(entry) => Math.abs(candidates.indexOf(entry) - key.index),
	);
	return nearestEntry ?? candidates[key.index];
}

function createPartKey(entry: ParsedEntry, entries: readonly ParsedEntry[]): PartKey {
	const { start, end, values } = entry;
	const candidates = entries.filter((candidate) => hasOverlap(candidate, entry));
	return { start, end, index: candidates.indexOf(entry), partCount: candidates.length, values };
}

function findSharedTime([first, ...others]: readonly ParsedEntry[]): TimeSuggestion | undefined {
	const time = first?.timeSuggestion;
	return others.every(({ timeSuggestion }) => timeSuggestion?.start === time?.start)
		? time
		: undefined;
}

/** The parser continues the names that it read, so only a typed or kept name is repeated here. */
function getFollowingValues(
	entry: ParsedEntry,
	previousPart: DraftPart,
	fields: readonly FieldDef[],
	history: ValueHistory,
): FieldValues {
	const nameId = findEntryNameField({ fields })?.id;
	const isOfNameField = ({ fieldId }: { fieldId: string }): boolean => fieldId === nameId;
	const repeatsName =
		nameId !== undefined &&
		!(nameId in previousPart.key.values) &&
		!entry.questions.some(({ options }) => options.some(isOfNameField));
	return repeatsName
		? getRepeatedValues(previousPart.resolvedDraft, fields)
		: getKeptValues(history, fields);
}

/** The photo, the screenshot and whatever was entered before the note split belong to the first part. */
function createFollowingDraft(draft: EntryDraft, initialValues: FieldValues): EntryDraft {
	return {
		...draft,
		initialValues,
		reassignments: [],
		inputTexts: {},
		screenshotValues: {},
		replacedMeterIds: undefined,
		photoFileName: undefined,
	};
}

/** Resolves each entry as if the ones before it had just been saved. */
function resolveParts(
	draft: EntryDraft,
	entries: readonly ParsedEntry[],
	context: DraftContext,
): DraftPart[] {
	const { fields } = context.topic;
	const editByEntry = new Map(
		draft.partEdits?.map((edit) => [findPartEntry(edit.key, entries), edit]),
	);
	const parts: DraftPart[] = [];
	let history: ValueHistory = context.history;
	for (const entry of entries) {
		const previousPart = parts.at(-1);
		const baseDraft = previousPart
			? createFollowingDraft(draft, getFollowingValues(entry, previousPart, fields, history))
			: draft;
		const ownTime = entry.timeSuggestion && { measuredAt: undefined, ignoresNoteTime: false };
		const edit = editByEntry.get(entry);
		// The last remaining entry has no row, so its time is the draft's.
		const draftTime = entries.length === 1 && { measuredAt: draft.measuredAt };
		const partDraft = { ...baseDraft, ...ownTime, ...edit?.changes, ...draftTime };
		const resolvedDraft = resolveParsedEntry(partDraft, entry, fields, history);
		const key = edit?.key ?? createPartKey(entry, entries);
		parts.push({ key, draft: partDraft, resolvedDraft });
		history = [resolvedDraft, ...history];
	}
	return parts;
}

/** Resolves `draft` to the entries that it saves. Only a new entry's note can make several. */
export function splitDraft(draft: EntryDraft, context: DraftContext): SplitDraft {
	const { topic, history } = context;
	const note = draft.note.slice(0, MAX_TEXT_LENGTH);
	const entries = draft.isNew
		? parseEntries(note, topic.fields, getNoteOptions(draft, context))
		: [];
	const [firstEntry] = entries;
	const parsedEntryCount = Math.max(entries.length, 1);
	if (!firstEntry || draft.isSingleEntry) {
		return { resolvedDraft: resolveDraft(draft, context), parts: [], parsedEntryCount };
	}
	if (entries.length === 1 && !draft.partEdits?.length) {
		const resolvedDraft = resolveParsedEntry(draft, firstEntry, topic.fields, history);
		return { resolvedDraft, parts: [], parsedEntryCount };
	}

	const timeSuggestion = findSharedTime(entries);
	const resolvedDraft = resolveParsedEntry(draft, { ...firstEntry, timeSuggestion }, [], []);
	const partEntries = timeSuggestion
		? entries.map((entry) => ({ ...entry, timeSuggestion: undefined }))
		: entries;
	const datedDraft = { ...draft, measuredAt: resolvedDraft.measuredAt };
	return {
		resolvedDraft,
		parts: resolveParts(datedDraft, partEntries, context),
		parsedEntryCount,
	};
}

/** Applies `update` to one part of `draft`, and records the properties that it changes. */
export function updatePart(
	draft: EntryDraft,
	part: DraftPart,
	update: (partDraft: EntryDraft) => EntryDraft,
): EntryDraft {
	const { partEdits = [] } = draft;
	const isOfPart = ({ key }: PartEdit): boolean => key === part.key;
	const earlierChanges = partEdits.find(isOfPart)?.changes;
	const partDraft = { ...part.draft, ...earlierChanges };
	const changedProperties = Object.entries(update(partDraft)).filter(
		([name, value]) => value !== partDraft[name as keyof EntryDraft],
	);
	const changes = { ...earlierChanges, ...Object.fromEntries(changedProperties) };
	return {
		...draft,
		partEdits: [...partEdits.filter((edit) => !isOfPart(edit)), { key: part.key, changes }],
	};
}
