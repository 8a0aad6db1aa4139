import { pairs } from 'd3-array';

import { isPlaceholder } from '@/domain/import/cells/placeholders';
import {
	isDateHeader,
	isDayHeader,
	isNoteHeader,
	isTimeHeader,
	isUnitText,
	parseHeader,
} from '@/domain/import/header';
import { type Cell, getCell, isFilled, type SheetRow } from '@/domain/import/sheet';

import { countFilledCells, isValueCell } from './cell-kinds';

/** These are in the unit table, but are names when capitalised: a minimum, magnesium, heart rate. */
const UNIT_LIKE_NAME_PATTERN = /^(?:Min\.?|MIN|Mg|HR|In|L)$/;

function removeBrackets(cell: Cell): string {
	return String(cell).replace(/^[([](.*)[)\]]$/, '$1');
}

function isUnitCell(cell: Cell): boolean {
	const text = String(cell);
	return (
		removeBrackets(text) !== text || (isUnitText(text) && !UNIT_LIKE_NAME_PATTERN.test(text))
	);
}

function isRepeatedName({ cells }: SheetRow, name: Cell): boolean {
	return isFilled(name) && cells.indexOf(name) !== cells.lastIndexOf(name);
}

export function isUnitRow({ cells }: SheetRow): boolean {
	const filledCells = cells.filter((cell) => !isPlaceholder(cell));
	return filledCells.filter(isUnitCell).length * 2 >= filledCells.length;
}

/** Returns whether `upperRow` names groups of the columns in `lowerRow`, unlike a title. */
export function isGroupRow(upperRow: SheetRow, lowerRow: SheetRow): boolean {
	if (countFilledCells(upperRow) < 2) return false;
	if (lowerRow.cells.some((name) => isRepeatedName(lowerRow, name))) return true;
	if (upperRow.cells.some((cell) => isValueCell(cell) || String(cell).includes(':')))
		return false;

	const spanCount = lowerRow.cells.filter((name, columnIndex) => {
		const groupName = getCell(upperRow, columnIndex - 1);
		const isContinued = ['', groupName].includes(getCell(upperRow, columnIndex));
		return isFilled(name) && isFilled(groupName) && isContinued;
	}).length;
	const hasTitleCell = !['', getCell(lowerRow, 0)].includes(getCell(upperRow, 0));
	return spanCount > (hasTitleCell ? 1 : 0);
}

/** Extends each name of `upperRow` over the blank cells to its right, as a merged cell shows it. */
function listGroupNames(upperRow: SheetRow, lowerRow: SheetRow): string[] {
	const startIndexes = [...upperRow.cells.keys()].filter((index) =>
		isFilled(getCell(upperRow, index)),
	);
	// Nothing ends the last group, so a repetition of the group before it takes that group's width.
	const [previousIndex = 0, lastIndex = 0] = pairs(startIndexes).at(-1) ?? [];
	const isRepetition =
		lastIndex > 0 && getCell(lowerRow, previousIndex) === getCell(lowerRow, lastIndex);
	const length = isRepetition
		? 2 * lastIndex - previousIndex
		: Math.max(upperRow.cells.length, lowerRow.cells.length);
	return Array.from({ length }, (_, columnIndex) =>
		String(
			getCell(
				upperRow,
				startIndexes.findLast((index) => index <= columnIndex),
			),
		),
	);
}

function isEntryHeader(name: string): boolean {
	return isDateHeader(name) || isDayHeader(name) || isTimeHeader(name) || isNoteHeader(name);
}

/** Joins "Morning" above "Sys" into "Morning Sys", and "Weight" above "kg" into "Weight (kg)". */
export function mergeHeaderRows(upperRow: SheetRow, lowerRow: SheetRow): string[] {
	const groupNames = listGroupNames(upperRow, lowerRow);
	const hasGroups = lowerRow.cells.some(
		(cell, columnIndex) =>
			isFilled(cell) && groupNames[columnIndex] === groupNames[columnIndex - 1],
	);
	const length = Math.max(upperRow.cells.length, lowerRow.cells.length);
	return Array.from({ length }, (_, columnIndex) => {
		const groupName = groupNames[columnIndex] ?? '';
		const lowerCell = getCell(lowerRow, columnIndex);
		const name = removeBrackets(lowerCell);
		if (isPlaceholder(name)) return String(getCell(upperRow, columnIndex));
		const isUngrouped = isEntryHeader(name) && !isRepeatedName(lowerRow, lowerCell);
		if (groupName === '' || groupName === name || isUngrouped) return name;

		const group = parseHeader(groupName);
		if (group.bracketText === name) return groupName;
		if (!hasGroups || isUnitCell(lowerCell)) return `${groupName} (${name})`;
		return group.bracketText
			? `${group.name} ${name} (${group.bracketText})`
			: `${groupName} ${name}`;
	});
}
