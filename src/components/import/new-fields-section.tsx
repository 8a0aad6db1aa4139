import { useLingui } from '@lingui/react/macro';
import { Switch } from 'heroui-native/switch';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/section';
import { describeField, FIELD_TYPE_ICONS } from '@/components/topic-editor/field-types';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { listMappedFields } from '@/domain/import/mapping/column-mapping';
import { setColumnIncluded } from '@/domain/import/plan/edit-plan';
import { listFieldChoices } from '@/domain/import/plan/import-plan';
import { useFormatter } from '@/hooks/use-formatter';
import type { FieldDef } from '@tare/protocol/field';
import { MAX_FIELD_COUNT } from '@tare/protocol/limits';

import { describeSamples } from './cell-excerpts';
import { NewFieldForm } from './new-field-form';
import type { PlanEditorProps } from './plan-editor-props';

interface NewFieldRowProps extends PlanEditorProps {
	readonly field: FieldDef;
	readonly columnIndex: number;
}

function NewFieldRow({ plan, field, columnIndex, onChange }: NewFieldRowProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { sheet, topic, mapping } = plan;
	const [isEditing, setIsEditing] = useState(false);

	function saveField(editedField: FieldDef): void {
		setIsEditing(false);
		const fields = topic.fields.map((other) => (other === field ? editedField : other));
		onChange(setColumnIncluded({ ...plan, topic: { ...topic, fields } }, columnIndex, true));
	}
	const fieldName = field.name;

	return (
		<>
			<ListRow
				icon={FIELD_TYPE_ICONS[field.type]}
				title={field.name}
				description={describeField(formatter, field)}
				onPress={() => setIsEditing(true)}
				trailing={
					<Switch
						aria-label={t`Import ${fieldName}`}
						isSelected={mapping.columnIndexByFieldId[field.id] !== undefined}
						onSelectedChange={(isIncluded) =>
							onChange(setColumnIncluded(plan, columnIndex, isIncluded))
						}
						hitSlop={12}
					/>
				}
			/>
			<Sheet
				title={t`Edit field`}
				description={`${sheet.headers[columnIndex] ?? ''}: ${describeSamples(formatter, sheet, columnIndex)}`}
				isOpen={isEditing}
				onClose={() => setIsEditing(false)}
			>
				<NewFieldForm field={field} fields={topic.fields} onSave={saveField} />
			</Sheet>
		</>
	);
}

/** Lists the fields that were inferred for a new topic, apart from the date, time and note columns. */
export function NewFieldsSection({ plan, onChange }: PlanEditorProps): ReactNode {
	const { t } = useLingui();
	const { topic, mapping } = plan;
	const listedFields = listFieldChoices(plan);
	const includedCount = listMappedFields(topic.fields, mapping).length;
	if (listedFields.length === 0) return null;
	const fieldCount = listedFields.length;

	return (
		<Section
			title={t`Fields`}
			footnote={t`Tap a field to change its name, type or unit. Its type is fixed after the import.`}
		>
			{listedFields.length > MAX_FIELD_COUNT && (
				<View className="flex-row flex-wrap items-center justify-between gap-x-3 pl-1">
					<Text
						variant="small"
						tone="muted"
					>{t`${includedCount} of ${fieldCount} switched on`}</Text>
					<Pill
						label={t`Switch all off`}
						isDisabled={includedCount === 0}
						onPress={() =>
							onChange({ ...plan, mapping: { ...mapping, columnIndexByFieldId: {} } })
						}
					/>
				</View>
			)}
			<ListGroup>
				{listedFields.map(({ field, columnIndex }) => (
					<NewFieldRow
						key={field.id}
						plan={plan}
						field={field}
						columnIndex={columnIndex}
						onChange={onChange}
					/>
				))}
			</ListGroup>
		</Section>
	);
}
