import { z } from 'zod';

import type { ImportLayout } from '@/domain/import/import-layout';
import { idSchema, textSchema, timestampSchema } from '@tare/protocol/primitives';

const columnIndexSchema = z.int().nonnegative();

const columnFormatSchema = z.object({
	decimalSeparator: z.enum(['.', ',']),
	dateOrder: z.enum(['day-first', 'month-first', 'year-first']),
	colonFormat: z.enum(['minutes-seconds', 'hours-minutes']),
	unit: z.string(),
});

const columnMappingSchema = z.object({
	columnIndexByFieldId: z.record(idSchema, columnIndexSchema),
	timestampColumnIndexes: z.array(columnIndexSchema),
	noteColumnIndex: columnIndexSchema.optional(),
	formatByColumnIndex: z.record(z.string(), columnFormatSchema.partial()).optional(),
	firstYear: z.int().optional(),
	textRenames: z
		.array(z.object({ fieldId: idSchema, oldText: textSchema, newText: textSchema }))
		.optional(),
});

export const importLayoutSchema: z.ZodType<ImportLayout> = z.object({
	id: idSchema,
	topicId: idSchema,
	sourceName: z.string(),
	columnKeys: z.array(z.string()),
	excludedPartNames: z.array(z.string()).optional(),
	mapping: columnMappingSchema,
	unitByFieldId: z.record(idSchema, z.string()),
	firstRowHash: z.string().optional(),
	offsetRanges: z.array(
		z.object({ startTime: z.number(), endTime: z.number(), offsetMs: z.number() }),
	),
	importedAt: timestampSchema,
} satisfies Record<keyof ImportLayout, z.ZodType>);
