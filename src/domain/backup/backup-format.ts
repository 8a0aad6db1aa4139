import { z } from 'zod';

import { TARGET_PERIODS } from '@/domain/helper';
import { ENTRY_COUNT_COLUMN } from '@/domain/series/series';
import { fieldDefSchema, fieldValuesSchema } from '@tare/protocol/field';
import { MAX_ALIAS_COUNT, MAX_FIELD_COUNT, MAX_NAME_LENGTH } from '@tare/protocol/limits';
import {
	idSchema,
	nameSchema,
	publicKeySchema,
	textSchema,
	timestampSchema,
} from '@tare/protocol/primitives';
import { topicDefinitionSchema } from '@tare/protocol/topic-snapshot';

import { importLayoutSchema } from './import-layout-format';

export const BACKUP_FORMAT = 'tare-backup';

const recordShape = {
	id: idSchema,
	createdAt: timestampSchema,
	updatedAt: timestampSchema,
	editCount: z.int().positive().optional(),
};

/** Unlike on the wire, a stored unit or alias may be empty. */
const labelSchema = z.string().max(MAX_NAME_LENGTH);

const storedFieldSchema = fieldDefSchema.unwrap().extend({
	unit: labelSchema.optional(),
	aliases: z.array(labelSchema).max(MAX_ALIAS_COUNT).readonly(),
});

const unitChangeSchema = z.object({
	fieldIds: z.array(idSchema).max(MAX_FIELD_COUNT).readonly(),
	fromUnit: labelSchema,
	toUnit: labelSchema,
	method: z.enum(['convert', 'relabel']),
	factor: z.number().positive().optional(),
	isReversal: z.boolean().optional(),
});

const topicSchema = topicDefinitionSchema.extend({
	...recordShape,
	fields: z.array(storedFieldSchema).max(MAX_FIELD_COUNT).readonly(),
	headlineFieldIds: z.array(idSchema).readonly(),
	defaultVisibility: z.enum(['private', 'public']),
	sortIndex: z.number().optional(),
	archivedAt: timestampSchema.optional(),
	unitChanges: z.array(unitChangeSchema).readonly().optional(),
});

const helperShape = {
	...recordShape,
	topicId: idSchema,
	fieldId: idSchema.or(z.literal(ENTRY_COUNT_COLUMN.id)),
	lastFiredAt: timestampSchema.optional(),
};

const helperBaseSchema = z.object({
	...helperShape,
	windowDays: z.int().positive(),
	calendarWindow: z.enum(['week', 'month']).optional(),
	entryName: textSchema.optional(),
	enabled: z.boolean(),
});

const helperSchema = z.discriminatedUnion('kind', [
	helperBaseSchema.extend({
		kind: z.literal('stat'),
		stat: z.enum(['mean', 'min', 'max', 'sum', 'last']),
	}),
	helperBaseSchema.extend({ kind: z.literal('trend') }),
	helperBaseSchema.extend({
		kind: z.literal('alert'),
		threshold: z.object({ operator: z.enum(['<', '>', '≤', '≥']), value: z.number() }),
	}),
	z.object({
		...helperShape,
		kind: z.literal('target'),
		period: z.enum(TARGET_PERIODS),
		min: z.number().optional(),
		max: z.number().optional(),
		hasAlert: z.boolean(),
	}),
]);

const reminderSchema = z.object({
	...recordShape,
	topicId: idSchema,
	hour: z.int().min(0).max(23),
	minute: z.int().min(0).max(59),
	weekdays: z.array(z.int().min(0).max(6)).min(1).readonly(),
	enabled: z.boolean(),
});

const conversationSchema = z.object({
	person: z.discriminatedUnion('kind', [
		z.object({ kind: z.literal('peer'), publicKey: publicKeySchema }),
		z.object({
			kind: z.literal('member'),
			communityId: textSchema,
			publicKey: publicKeySchema,
		}),
	]),
	name: textSchema,
});

/** The part of the manifest that every version keeps. */
export const manifestHeaderSchema = z.object({
	format: z.literal(BACKUP_FORMAT),
	version: z.int().positive(),
});

export const manifestSchema = manifestHeaderSchema.extend({
	exportedAt: timestampSchema,
	displayName: nameSchema,
	fileCounts: z.object({ entries: z.int().nonnegative(), messages: z.int().nonnegative() }),
	topics: z.array(topicSchema),
	helpers: z.array(helperSchema),
	reminders: z.array(reminderSchema),
	/** Version 1 has none, and an invalid layout must not prevent a restore. */
	importLayouts: z.array(importLayoutSchema).catch([]),
	conversations: z.array(conversationSchema),
});

export const entryFileSchema = z.array(
	z.object({
		...recordShape,
		topicId: idSchema,
		measuredAt: timestampSchema,
		values: fieldValuesSchema,
		note: textSchema.optional(),
		hasPhoto: z.boolean(),
		isWithheld: z.boolean().optional(),
		replacedMeterIds: z.array(idSchema).max(MAX_FIELD_COUNT).readonly().optional(),
		revision: z.int32().positive(),
	}),
);

export const messageFileSchema = z.array(
	z.object({
		id: idSchema,
		conversationId: z.string(),
		text: textSchema,
		entryId: idSchema.optional(),
		state: z.enum(['queued', 'sent', 'delivered', 'failed']),
		sentAt: timestampSchema,
		createdAt: timestampSchema,
	}),
);

export type BackupManifest = z.infer<typeof manifestSchema>;
export type BackupEntry = z.infer<typeof entryFileSchema>[number];
export type BackupMessage = z.infer<typeof messageFileSchema>[number];

/** Everything in an archive's JSON files. */
export interface Backup extends BackupManifest {
	readonly entries: readonly BackupEntry[];
	readonly messages: readonly BackupMessage[];
}
