import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { FIELD_TYPE_ICONS } from '@/components/topic-editor/field-types';
import { ListGroup } from '@/components/ui/list-group';
import type { ImportPlan } from '@/domain/import/import-plan';
import {
	type ColumnMapping,
	listUnusedHeaders,
	setFieldColumn,
} from '@/domain/import/mapping/column-mapping';
import { resolveColumnFormat } from '@/domain/import/mapping/resolve-column-format';
import { convertValue } from '@/domain/units/convert-value';
import { useFormatter } from '@/hooks/use-formatter';
import type { FieldDef } from '@tare/protocol/field';

import type { ColumnOption } from './cell-excerpts';
import { ColumnRow } from './column-row';

interface FieldColumnsSectionProps {
	readonly plan: ImportPlan;
	readonly options: readonly ColumnOption[];
	readonly onChange: (mapping: ColumnMapping) => void;
}

/** Maps a column to each field of a saved topic. */
export function FieldColumnsSection({
	plan: { sheet, topic, mapping },
	options,
	onChange,
}: FieldColumnsSectionProps): ReactNode {
	const { locale } = useFormatter();
	const { columnIndexByFieldId } = mapping;
	const fields = topic.fields.filter(
		({ id, isHidden }) => !isHidden || id in columnIndexByFieldId,
	);
	const unusedHeaders = listUnusedHeaders(sheet.headers, mapping);

	function describeMatch(field: FieldDef): string | undefined {
		const columnIndex = columnIndexByFieldId[field.id];
		if (columnIndex === undefined) return field.required ? 'Required' : undefined;
		const { unit } = resolveColumnFormat(sheet, { field, columnIndex }, mapping, locale);
		if (!unit || !field.unit) return undefined;
		const factor = convertValue(1, unit, field.unit, locale);
		if (factor === undefined) return `Can’t convert ${unit} to ${field.unit}`;
		return factor === 1 ? undefined : `Converts ${unit} to ${field.unit}`;
	}

	return (
		<Section
			title="Fields"
			footnote={
				unusedHeaders.length > 0 ? `Not imported: ${unusedHeaders.join(', ')}` : undefined
			}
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
							onChange(setFieldColumn(mapping, field.id, columnIndex))
						}
					/>
				))}
			</ListGroup>
		</Section>
	);
}
