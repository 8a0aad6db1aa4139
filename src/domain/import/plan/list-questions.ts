import { greatest } from 'd3-array';

import { getVisibleFields } from '@/domain/columns';
import { createCellParser } from '@/domain/import/cells/cell-parser';
import {
	listMappedFields,
	type MappedField,
	setColumnFormat,
	setFieldColumn,
	TIMESTAMP_FIELD,
} from '@/domain/import/mapping/column-mapping';
import { listAmbiguities } from '@/domain/import/mapping/list-ambiguities';
import { listFieldMatches } from '@/domain/import/mapping/match-fields';
import { resolveColumnFormat } from '@/domain/import/mapping/resolve-column-format';
import { scoreDateColumns } from '@/domain/import/mapping/score-date-columns';
import { scoreTimeColumns } from '@/domain/import/mapping/suggest-mapping';
import { type Cell, getCell, getSamples } from '@/domain/import/sheet';
import type { ParseOptions } from '@/domain/parser/parse-result';
import type { FieldDef, FieldValue } from '@tare/protocol/field';

import { setTimestampColumns } from './edit-plan';
import { getCellOptions, type ImportPlan, isSavedTopic } from './import-plan';

/** Reads the question's cell from `columnIndex` as a value of `field`. */
export interface Answer extends MappedField {
	/** Undefined if the cell is then a type error. */
	readonly value: FieldValue | undefined;
	readonly isSelected: boolean;
	/** Returns the plan with this answer selected. */
	readonly applyAnswer: () => ImportPlan;
}

/** `format`: what a cell means. `column`: which column fills a field or the date. `role`: time of day or duration. */
export interface Question extends MappedField {
	readonly kind: 'format' | 'column' | 'role';
	readonly cell: Cell;
	readonly answers: readonly Answer[];
}

/** The largest differences in score that leave a choice ambiguous. */
const DATE_MARGIN = 14;
const FIELD_MARGIN = 1;
const TIME_OF_DAY_MARGIN = 3;
const CLOCK_FIELD: FieldDef = { ...TIMESTAMP_FIELD, type: 'text' };
const DURATION_FIELD: FieldDef = { ...TIMESTAMP_FIELD, type: 'duration' };

function createParser(
	{ sheet, topic, mapping }: ImportPlan,
	mappedField: MappedField,
	options: ParseOptions,
): (cell: Cell) => FieldValue | undefined {
	return createCellParser(
		mappedField.field,
		resolveColumnFormat(sheet, mappedField, mapping, options.locale),
		getCellOptions(topic, options),
	);
}

function listFormatQuestions(plan: ImportPlan, options: ParseOptions): Question[] {
	const { sheet, topic, mapping } = plan;
	return listAmbiguities(sheet, topic.fields, mapping, getCellOptions(topic, options)).map(
		({ field, columnIndex, cell, interpretations }) => ({
			kind: 'format',
			field,
			columnIndex,
			cell,
			answers: interpretations.map(({ format, value, isSelected }) => ({
				field,
				columnIndex,
				value,
				isSelected,
				applyAnswer: () => ({
					...plan,
					mapping: setColumnFormat(mapping, columnIndex, format),
				}),
			})),
		}),
	);
}

/** Shows the first sampled row in which the columns differ. If there is none, the choice does not matter. */
function askForColumn(
	plan: ImportPlan,
	selected: MappedField,
	columnIndexes: readonly number[],
	selectColumn: (columnIndex: number) => ImportPlan,
	options: ParseOptions,
): Question[] {
	if (columnIndexes.length < 2 || !columnIndexes.includes(selected.columnIndex)) return [];
	const { field } = selected;
	const columns = columnIndexes.map((columnIndex) => ({
		columnIndex,
		parseCell: createParser(plan, { field, columnIndex }, options),
	}));
	for (const row of plan.sheet.sampleRows) {
		const answers = columns.map(({ columnIndex, parseCell }) => ({
			field,
			columnIndex,
			value: parseCell(getCell(row, columnIndex)),
			isSelected: columnIndex === selected.columnIndex,
			applyAnswer: () => selectColumn(columnIndex),
		}));
		const values = new Set(answers.map(({ value }) => value));
		if (values.size > 1 && !values.has(undefined))
			return [{ ...selected, kind: 'column', cell: '', answers }];
	}
	return [];
}

function listDateQuestions(plan: ImportPlan, dateIndex: number, options: ParseOptions): Question[] {
	const { sheet, mapping } = plan;
	const columns = scoreDateColumns(sheet, options.locale);
	const closeIndexes = columns
		.filter(({ score }) => (columns[0]?.score ?? 0) - score <= DATE_MARGIN)
		.map(({ columnIndex }) => columnIndex);
	const selectColumn = (columnIndex: number): ImportPlan =>
		setTimestampColumns(
			plan,
			[columnIndex, ...mapping.timestampColumnIndexes.slice(1)],
			options.locale,
		);
	return askForColumn(
		plan,
		{ field: TIMESTAMP_FIELD, columnIndex: dateIndex },
		closeIndexes,
		selectColumn,
		options,
	);
}

function listRoleQuestions(plan: ImportPlan, dateIndex: number, options: ParseOptions): Question[] {
	const { sheet, mapping } = plan;
	const column = greatest(scoreTimeColumns(sheet, dateIndex), ({ score }) => score);
	if (!column || Math.abs(column.score) > TIME_OF_DAY_MARGIN) return [];

	const { columnIndex } = column;
	const [cell = ''] = getSamples(sheet, columnIndex);
	const isTimeOfDay = mapping.timestampColumnIndexes[1] === columnIndex;
	const answers = [CLOCK_FIELD, DURATION_FIELD].map((field) => ({
		field,
		columnIndex,
		value: createParser(plan, { field, columnIndex }, options)(cell),
		isSelected: isTimeOfDay === (field === CLOCK_FIELD),
		applyAnswer: () =>
			setTimestampColumns(
				plan,
				field === CLOCK_FIELD ? [dateIndex, columnIndex] : [dateIndex],
				options.locale,
			),
	}));
	return [{ kind: 'role', field: CLOCK_FIELD, columnIndex, cell, answers }];
}

function listFieldQuestions(plan: ImportPlan, options: ParseOptions): Question[] {
	const { sheet, topic, mapping } = plan;
	if (!isSavedTopic(topic)) return [];
	const matches = listFieldMatches(sheet, getVisibleFields(topic), options.locale);
	const usedIndexes = [
		...Object.values(mapping.columnIndexByFieldId),
		...mapping.timestampColumnIndexes,
	];
	return listMappedFields(topic.fields, mapping).flatMap((selected) => {
		const candidates = matches.filter(
			({ field, columnIndex }) =>
				field === selected.field &&
				(columnIndex === selected.columnIndex || !usedIndexes.includes(columnIndex)),
		);
		const closeIndexes = candidates
			.filter(({ score }) => (candidates[0]?.score ?? 0) - score <= FIELD_MARGIN)
			.map(({ columnIndex }) => columnIndex);
		const selectColumn = (columnIndex: number): ImportPlan => ({
			...plan,
			mapping: setFieldColumn(mapping, selected.field.id, columnIndex),
		});
		return askForColumn(plan, selected, closeIndexes, selectColumn, options);
	});
}

/** Lists the file's ambiguities, with the answer that `plan` selects and the result of each. */
export function listQuestions(plan: ImportPlan, options: ParseOptions): Question[] {
	const formatQuestions = listFormatQuestions(plan, options);
	if (plan.sheet.source === 'tare-csv') return formatQuestions;
	const timestampQuestions = plan.mapping.timestampColumnIndexes
		.slice(0, 1)
		.flatMap((dateIndex) => [
			...listDateQuestions(plan, dateIndex, options),
			...listRoleQuestions(plan, dateIndex, options),
		]);
	return [...timestampQuestions, ...listFieldQuestions(plan, options), ...formatQuestions];
}
