import { group, pairs, sort } from 'd3-array';

import { findEntryNameField, getEntryNameKey } from '@/domain/fields/entry-name';
import type { FieldDef } from '@tare/protocol/field';

import type { ConvertedRow } from './converted-row';

/** A slip is one lower reading. This many that rise, all below the last one, are a new meter's. */
const NEW_METER_READING_COUNT = 3;

function isFirstOfNewMeter(readings: readonly number[], index: number): boolean {
	const previousReading = readings[index - 1];
	const newReadings = readings.slice(index, index + NEW_METER_READING_COUNT);
	if (previousReading === undefined || newReadings.length < NEW_METER_READING_COUNT) return false;
	return (
		newReadings.every((reading) => reading < previousReading) &&
		pairs(newReadings).every(([earlier, later]) => earlier <= later)
	);
}

/** Returns, by row, the ids of the meter fields whose reading is the first of a new meter. */
export function findReplacedMeters(
	fields: readonly FieldDef[],
	rows: readonly ConvertedRow[],
): Map<ConvertedRow, string[]> {
	const nameField = findEntryNameField({ fields });
	const meterIdsByRow = new Map<ConvertedRow, string[]>();
	for (const { id } of fields.filter(({ meaning }) => meaning === 'meter')) {
		const readingRows = sort(
			rows.filter(({ values, isUndated }) => id in values && !isUndated),
			({ measuredAt }) => measuredAt,
		);
		const rowsByName = group(readingRows, ({ values }) => getEntryNameKey(nameField, values));
		for (const meterRows of rowsByName.values()) {
			const readings = meterRows.map(({ values }) => Number(values[id]));
			for (const row of meterRows.filter((_, index) => isFirstOfNewMeter(readings, index))) {
				meterIdsByRow.set(row, [...(meterIdsByRow.get(row) ?? []), id]);
			}
		}
	}
	return meterIdsByRow;
}
