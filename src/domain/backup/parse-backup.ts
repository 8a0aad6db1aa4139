import { z } from 'zod';

import { getDestinationKey } from '@/domain/sharing/destination';
import type { FieldDef, FieldValues } from '@tare/protocol/field';
import { validateValue } from '@tare/protocol/validate-values';

import { BackupError } from './backup-error';
import {
	BACKUP_VERSION,
	type BackupEntry,
	type BackupManifest,
	type BackupMessage,
	entryFileSchema,
	manifestHeaderSchema,
	manifestSchema,
	messageFileSchema,
} from './backup-format';

/** Parses one file's text. Throws `BackupError` if it conflicts with the manifest or an earlier file. */
export type RecordFileParser<Item> = (jsonText: string) => Item[];

function parseJson<Value>(jsonText: string, schema: z.ZodType<Value>): Value {
	try {
		return schema.parse(JSON.parse(jsonText));
	} catch (cause) {
		throw new BackupError('damaged', 'jsonText does not match the backup format', { cause });
	}
}

function addUniqueIds(ids: Set<string>, records: readonly { readonly id: string }[]): void {
	for (const { id } of records) {
		if (ids.has(id)) throw new BackupError('damaged', `id "${id}" occurs twice`);
		ids.add(id);
	}
}

/** Ignores limits and `required`, which can change after an entry is saved. */
export function matchesFieldType(field: FieldDef, values: FieldValues): boolean {
	return validateValue(field, values[field.id])?.code !== 'invalid-type';
}

export function parseManifest(jsonText: string): BackupManifest {
	const { version } = parseJson(jsonText, manifestHeaderSchema);
	if (version > BACKUP_VERSION) {
		throw new BackupError(
			'newer-version',
			`version must be at most ${BACKUP_VERSION}, received ${version}`,
		);
	}
	const manifest = parseJson(jsonText, manifestSchema);
	const { topics, helpers, reminders } = manifest;
	const fieldLists = topics.map(({ fields, calculatedFields }) => [
		...fields,
		...calculatedFields,
	]);
	for (const records of [topics, helpers, reminders, ...fieldLists])
		addUniqueIds(new Set(), records);
	return manifest;
}

export function createEntryFileParser({ topics }: BackupManifest): RecordFileParser<BackupEntry> {
	const fieldsByTopicId = new Map(topics.map(({ id, fields }) => [id, fields]));
	const entryIds = new Set<string>();
	// Validating entries dominates the time of a large restore.
	const compiledSchema = z.compile(entryFileSchema);
	return (jsonText) => {
		const entries = parseJson(jsonText, compiledSchema);
		addUniqueIds(entryIds, entries);
		for (const { id, topicId, values } of entries) {
			if (fieldsByTopicId.get(topicId)?.every((field) => matchesFieldType(field, values)))
				continue;
			throw new BackupError('damaged', `entry "${id}" does not match topic "${topicId}"`);
		}
		return entries;
	};
}

export function createMessageFileParser({
	conversations,
}: BackupManifest): RecordFileParser<BackupMessage> {
	const conversationIds = new Set(conversations.map(({ person }) => getDestinationKey(person)));
	const messageIds = new Set<string>();
	return (jsonText) => {
		const messages = parseJson(jsonText, messageFileSchema);
		addUniqueIds(messageIds, messages);
		const orphan = messages.find(({ conversationId }) => !conversationIds.has(conversationId));
		if (orphan) throw new BackupError('damaged', `message "${orphan.id}" has no conversation`);
		return messages;
	};
}
