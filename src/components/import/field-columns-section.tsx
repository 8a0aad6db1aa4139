import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { FIELD_TYPE_ICONS } from '@/components/topic-editor/field-types';
import { ListGroup } from '@/components/ui/list-group';
import { findUnitColumn } from '@/domain/import/header';
import { listUsedColumns, setFieldColumn } from '@/domain/import/mapping/column-mapping';
import { resolveColumnFormat } from '@/domain/import/mapping/resolve-column-format';
import { convertValue } from '@/domain/units/convert-value';
import { useFormatter } from '@/hooks/use-formatter';
import type { FieldDef } from '@tare/protocol/field';

import { listColumnOptions } from './cell-excerpts';
import { ColumnRow } from './column-row';
import type { PlanEditorProps } from './plan-editor-props';

/** Maps a column to each field of a saved topic. */
export function FieldColumnsSection({ plan, onChange }: PlanEditorProps): ReactNode {
	const { t } = useLingui();
	const { sheet, topic, mapping } = plan;
	const formatter = useFormatter();
	const { locale } = formatter;
	const options = listColumnOptions(formatter, sheet);
	const { columnIndexByFieldId } = mapping;
	const fields = topic.fields.filter(
		({ id, isHidden }) => !isHidden || id in columnIndexByFieldId,
	);
	const usedIndexes = listUsedColumns(mapping).flatMap((index) => [
		index,
		findUnitColumn(sheet, index),
	]);
	const unusedHeaders = sheet.headers.filter((_, index) => !usedIndexes.includes(index));
	if (fields.length === 0) return null;

	function describeMatch(field: FieldDef): string | undefined {
		const columnIndex = columnIndexByFieldId[field.id];
		if (columnIndex === undefined) return field.required ? t`Required` : undefined;
		const { unit: fieldUnit } = field;
		const { unit: columnUnit } = resolveColumnFormat(
			sheet,
			{ field, columnIndex },
			mapping,
			locale,
		);
		if (!columnUnit || !fieldUnit) return undefined;
		const factor = convertValue(1, columnUnit, fieldUnit, locale);
		if (factor === undefined) return t`Can’t convert ${columnUnit} to ${fieldUnit}`;
		return factor === 1 ? undefined : t`Converts ${columnUnit} to ${fieldUnit}`;
	}
	const columnNames = unusedHeaders.join(', ');

	return (
		<Section
			title={t`Fields`}
			footnote={unusedHeaders.length > 0 ? t`Not imported: ${columnNames}` : undefined}
		>
			<ListGroup>
				{fields.map((field) => (
					<ColumnRow
						key={field.id}
						title={field.name}
						icon={FIELD_TYPE_ICONS[field.type]}
						options={options}
						columnIndex={columnIndexByFieldId[field.id]}
						description={describeMatch(field)}
						onSelect={(columnIndex) =>
							onChange({
								...plan,
								mapping: setFieldColumn(mapping, field.id, columnIndex),
							})
						}
					/>
				))}
			</ListGroup>
		</Section>
	);
}
