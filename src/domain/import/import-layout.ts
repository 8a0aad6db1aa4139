import type { ColumnMapping } from './mapping/column-mapping';

/** The offset with which an import turned the clock readings from `startTime` to `endTime` into timestamps. */
export interface UtcOffsetRange {
	readonly startTime: number;
	readonly endTime: number;
	readonly offsetMs: number;
}

/** How a sheet was imported into a topic, so that the next export of the same log is read alike. */
export interface ImportLayout {
	readonly id: string;
	readonly topicId: string;
	readonly sourceName: string;
	/** From `listColumnKeys`. The indexes of `mapping` refer to these. */
	readonly columnKeys: readonly string[];
	/** Present for one part of a sheet with one row per value: the parts that were left out. */
	readonly excludedPartNames?: readonly string[];
	/** With the format of each mapped column, whether the user or the file decided it. */
	readonly mapping: ColumnMapping;
	/** The unit that each mapped field had. */
	readonly unitByFieldId: Readonly<Record<string, string | undefined>>;
	/** A hash of the title and the row that `mapping.firstYear` dates. */
	readonly firstRowHash?: string;
	readonly offsetRanges: readonly UtcOffsetRange[];
	readonly importedAt: number;
}
