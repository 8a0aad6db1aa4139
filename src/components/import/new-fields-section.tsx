import { Switch } from 'heroui-native/switch';
import { type ReactNode, useState } from 'react';

import { Section } from '@/components/layout/section';
import { describeField, FIELD_TYPE_ICONS } from '@/components/topic-editor/field-types';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { type ImportPlan, setColumnIncluded } from '@/domain/import/import-plan';
import type { FieldDef } from '@tare/protocol/field';

import { describeSamples } from './cell-excerpts';
import { NewFieldForm } from './new-field-form';

interface NewFieldsSectionProps {
	readonly plan: ImportPlan;
	readonly onChange: (plan: ImportPlan) => void;
}

interface NewFieldRowProps extends NewFieldsSectionProps {
	readonly field: FieldDef;
	readonly columnIndex: number;
}

function NewFieldRow({ plan, field, columnIndex, onChange }: NewFieldRowProps): ReactNode {
	const { sheet, topic, mapping } = plan;
	const [isEditing, setIsEditing] = useState(false);

	function saveField(editedField: FieldDef): void {
		setIsEditing(false);
		const fields = topic.fields.map((other) => (other === field ? editedField : other));
		onChange(setColumnIncluded({ ...plan, topic: { ...topic, fields } }, columnIndex, true));
	}

	return (
		<>
			<ListRow
				icon={FIELD_TYPE_ICONS[field.type]}
				title={field.name}
				description={describeField(field)}
				onPress={() => setIsEditing(true)}
				trailing={
					<Switch
						aria-label={`Import ${field.name}`}
						isSelected={mapping.columnIndexByFieldId[field.id] !== undefined}
						onSelectedChange={(isIncluded) =>
							onChange(setColumnIncluded(plan, columnIndex, isIncluded))
						}
						hitSlop={12}
					/>
				}
			/>
			<Sheet
				title="Edit field"
				description={`${sheet.headers[columnIndex] ?? ''}: ${describeSamples(sheet, columnIndex)}`}
				isOpen={isEditing}
				onClose={() => setIsEditing(false)}
			>
				<NewFieldForm field={field} fields={topic.fields} onSave={saveField} />
			</Sheet>
		</>
	);
}

/** Lists the fields that were inferred for a new topic, apart from the date, time and note columns. */
export function NewFieldsSection({ plan, onChange }: NewFieldsSectionProps): ReactNode {
	const { columnIndexByFieldId, timestampColumnIndexes, noteColumnIndex } = plan.mapping;
	const entryColumnIndexes = [...timestampColumnIndexes, noteColumnIndex];
	return (
		<Section
			title="Fields"
			footnote="Tap a field to change its name, type or unit. Types and units are fixed after the import."
		>
			<ListGroup>
				{plan.topic.fields.map((field, fieldIndex) => {
					const columnIndex = plan.sourceColumnIndexes?.[fieldIndex] ?? fieldIndex;
					const isMapped = columnIndexByFieldId[field.id] !== undefined;
					if (!isMapped && entryColumnIndexes.includes(columnIndex)) return null;
					return (
						<NewFieldRow
							key={field.id}
							plan={plan}
							field={field}
							columnIndex={columnIndex}
							onChange={onChange}
						/>
					);
				})}
			</ListGroup>
		</Section>
	);
}
