import { type Cell, getSamples, isMajority, type Sheet } from '@/domain/import/sheet';

const PAIR_PATTERN = /^(\d[\d.,]*) ?\/ ?(\d[^/]*)$/;

/** Returns both sides of "120/80", or any other cell alone. */
export function splitPair(cell: Cell): Cell[] {
	return PAIR_PATTERN.exec(String(cell))?.slice(1) ?? [cell];
}

export function hasPairs(sheet: Sheet, columnIndex: number): boolean {
	return isMajority(getSamples(sheet, columnIndex), (cell) => splitPair(cell).length === 2);
}
