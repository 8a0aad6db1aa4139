import type { Entry } from '@/domain/entry';
import type { FieldDef } from '@tare/protocol/field';

/** The part of a saved or unsaved entry that a change depends on. */
export type Measurement = Pick<Entry, 'values' | 'measuredAt' | 'replacedMeterIds'> & {
	readonly id?: string;
};

export interface Reading {
	readonly value: number;
	readonly measuredAt: number;
	readonly entryId?: string;
}

export interface FieldChange {
	readonly amount: number;
	/** When the reading that the change counts from was measured. */
	readonly startTime: number;
}

/**
 * A meter counts from the highest of this many readings. The limit bounds the cost of one entry's
 * change, and lets a meter recover from a replacement that was never marked, as in an import.
 */
const METER_READING_COUNT = 10;

/** The latest readings of one field, in the entries of one name. */
export class ReadingHistory {
	private readonly readings: Reading[] = [];
	private readonly capacity: number;
	/** The reading that the next change counts from. */
	baseline?: Reading;
	/** An amount was logged after `baseline`, so the next change spans more than its entry's. */
	private hasUnpairedAmount = false;

	/** `amountFields` are the amounts that a formula relates to the change of `field`. */
	constructor(
		private readonly field: FieldDef,
		private readonly amountFields: readonly FieldDef[] = [],
	) {
		this.capacity = field.meaning === 'meter' ? METER_READING_COUNT : 1;
	}

	/** Adds as many of the matching `earlierEntries`, which are newest first, as still matter. */
	addEarlierEntries(
		earlierEntries: Iterable<Measurement>,
		isMatch: (entry: Measurement) => boolean,
	): this {
		const entries: Measurement[] = [];
		let readingCount = 0;
		for (const entry of earlierEntries) {
			if (!isMatch(entry)) continue;
			entries.push(entry);
			if (entry.values[this.field.id] !== undefined) readingCount += 1;
			if (readingCount === this.capacity) break;
		}
		for (const entry of entries.reverse()) this.addEntry(entry);
		return this;
	}

	/** Adds the next entry. A first, missing or replaced reading has no change, nor has a meter's lower one. */
	addEntry({
		id: entryId,
		values,
		measuredAt,
		replacedMeterIds,
	}: Measurement): FieldChange | undefined {
		const value = values[this.field.id];
		const isMeter = this.field.meaning === 'meter';
		const reading = typeof value === 'number' ? { value, measuredAt, entryId } : undefined;
		const isReplaced = isMeter && replacedMeterIds?.includes(this.field.id) === true;
		const start = isReplaced || this.hasUnpairedAmount ? undefined : this.baseline;

		if (reading) this.addReading(reading, isReplaced);
		if (reading && reading === this.baseline) this.hasUnpairedAmount = false;
		else this.hasUnpairedAmount ||= this.amountFields.some(({ id }) => id in values);

		if (!reading || !start || (isMeter && reading.value < start.value)) return undefined;
		return { amount: reading.value - start.value, startTime: start.measuredAt };
	}

	private addReading(reading: Reading, isReplaced: boolean): void {
		const { readings, baseline } = this;
		if (isReplaced) readings.length = 0;
		if (readings.length === this.capacity) readings.shift();
		readings.push(reading);
		this.baseline =
			baseline && reading.value < baseline.value
				? readings.reduce((highest, next) => (next.value >= highest.value ? next : highest))
				: reading;
	}
}
