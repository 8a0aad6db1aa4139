import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { Pill } from '@/components/ui/pill';
import { isNumericField } from '@/domain/columns';
import { canAddField, updateField } from '@/domain/topic-editor/topic-draft';
import type { TopicForm } from '@/hooks/topics/use-topic-form';
import type { CalculatedField } from '@tare/protocol/topic-snapshot';

import { CalculationEditor } from './calculation-editor';
import { describeCalculation } from './calculation-text';
import { ExpandableRow } from './expandable-row';
import { getFieldTitle } from './field-types';

interface CalculationSectionProps {
	readonly form: TopicForm;
}

export function CalculationSection({ form }: CalculationSectionProps): ReactNode {
	const { fields } = form.topic;
	const calculations = form.draft.calculatedFields;
	const hasOperands = fields.filter(isNumericField).length >= 2;
	const footnote = hasOperands
		? 'Worked out from two fields for every entry, like a ratio or a pace.'
		: 'With two number or duration fields, Tare can work out a ratio or a pace.';

	function setCalculations(calculatedFields: readonly CalculatedField[]): void {
		form.updateDraft({ calculatedFields });
	}

	function renderCalculation(calculation: CalculatedField): ReactNode {
		const fieldId = calculation.id;
		return (
			<ExpandableRow
				key={fieldId}
				icon={Calculator}
				title={getFieldTitle(calculation)}
				description={describeCalculation(calculation, fields)}
				isExpanded={form.expandedFieldIds.includes(fieldId)}
				onToggle={() => form.toggleField(fieldId)}
			>
				<CalculationEditor
					calculation={calculation}
					fields={fields}
					errors={form.errors}
					onChange={(changes) =>
						setCalculations(updateField(calculations, fieldId, changes))
					}
					onRemove={() =>
						setCalculations(calculations.filter(({ id }) => id !== fieldId))
					}
				/>
			</ExpandableRow>
		);
	}

	return (
		<Section title="Calculated fields" footnote={footnote}>
			{calculations.length > 0 && (
				<ListGroup>{calculations.map(renderCalculation)}</ListGroup>
			)}
			<View className="flex-row">
				<Pill
					icon={Plus}
					label="Add calculated field"
					isDisabled={!hasOperands || !canAddField(form.draft)}
					onPress={form.addCalculation}
				/>
			</View>
		</Section>
	);
}
