import { z } from 'zod';

import { createMigrationContext, migrateRows } from '@/db/migrations/migrate-rows';
import { FORMAT_VERSION } from '@/db/schema';
import { BackupError } from '@/domain/backup/backup-error';
import {
	type BackupEntry,
	type BackupManifest,
	type BackupMessage,
	entryFileSchema,
	manifestHeaderSchema,
	manifestSchema,
	messageFileSchema,
} from '@/domain/backup/backup-format';
import { matchesFieldType } from '@/domain/backup/matches-field-type';
import { getDestinationKey } from '@/domain/sharing/destination';

/** Parses one file's text. Throws `BackupError` if it conflicts with the manifest or an earlier file. */
export type RecordFileParser<Item> = (jsonText: string) => Item[];

/** Validates after migrating, so only the current format has a schema. */
function parseJson<Value>(
	jsonText: string,
	schema: z.ZodType<Value>,
	migrateJson = (json: never): unknown => json,
): Value {
	try {
		return schema.parse(migrateJson(JSON.parse(jsonText) as never));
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

function migrateManifest(manifest: BackupManifest): unknown {
	const { version } = manifest;
	const topics = migrateRows('topics', manifest.topics, version, createMigrationContext({}));
	const context = createMigrationContext({ topics });
	return {
		...manifest,
		topics,
		helpers: migrateRows('helpers', manifest.helpers, version, context),
		reminders: migrateRows('reminders', manifest.reminders, version, context),
	};
}

export function parseManifest(jsonText: string): BackupManifest {
	const { version } = parseJson(jsonText, manifestHeaderSchema);
	if (version > FORMAT_VERSION) {
		throw new BackupError(
			'newer-version',
			`version must be at most ${FORMAT_VERSION}, received ${version}`,
		);
	}
	const manifest = parseJson(jsonText, manifestSchema, migrateManifest);
	const { topics, helpers, reminders } = manifest;
	const fieldLists = topics.map(({ fields, formulas }) => [...fields, ...formulas]);
	for (const records of [topics, helpers, reminders, ...fieldLists])
		addUniqueIds(new Set(), records);
	return manifest;
}

export function createEntryFileParser({
	version,
	topics,
}: BackupManifest): RecordFileParser<BackupEntry> {
	const context = createMigrationContext({ topics });
	const fieldsByTopicId = new Map(topics.map(({ id, fields }) => [id, fields]));
	const entryIds = new Set<string>();
	// Validating entries dominates the time of a large restore.
	const compiledSchema = z.compile(entryFileSchema);
	return (jsonText) => {
		const entries = parseJson(jsonText, compiledSchema, (rows: unknown[]) =>
			migrateRows('entries', rows, version, context),
		);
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
	version,
	topics,
	conversations,
}: BackupManifest): RecordFileParser<BackupMessage> {
	const context = createMigrationContext({ topics });
	const conversationIds = new Set(conversations.map(({ person }) => getDestinationKey(person)));
	const messageIds = new Set<string>();
	return (jsonText) => {
		const messages = parseJson(jsonText, messageFileSchema, (rows: unknown[]) =>
			migrateRows('messages', rows, version, context),
		);
		addUniqueIds(messageIds, messages);
		const orphan = messages.find(({ conversationId }) => !conversationIds.has(conversationId));
		if (orphan) throw new BackupError('damaged', `message "${orphan.id}" has no conversation`);
		return messages;
	};
}
