import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { PillPicker } from '@/components/ui/pill-picker';
import { TextField } from '@/components/ui/text-field';
import { isNumericField } from '@/domain/columns';
import type { TopicDraftError } from '@/domain/topic-editor/topic-draft';
import type { FieldDef } from '@tare/protocol/field';
import type { CalculatedField } from '@tare/protocol/topic-snapshot';

import { OPERATOR_OPTIONS } from './calculation-text';
import { getFieldTitle } from './field-types';
import { RemoveFieldButton } from './remove-field-button';
import { findErrorMessage } from './topic-error-messages';

interface CalculationEditorProps {
	readonly calculation: CalculatedField;
	readonly fields: readonly FieldDef[];
	readonly errors: readonly TopicDraftError[];
	readonly onChange: (changes: Partial<CalculatedField>) => void;
	readonly onRemove: () => void;
}

export function CalculationEditor({
	calculation,
	fields,
	errors,
	onChange,
	onRemove,
}: CalculationEditorProps): ReactNode {
	const operandMessage = findErrorMessage(errors, 'operands', calculation.id);
	const operandOptions = fields
		.filter(isNumericField)
		.map((field) => ({ value: field.id, label: getFieldTitle(field) }));

	return (
		<>
			<TextField
				isOnCard
				label="Field name"
				placeholder="Such as Ratio"
				value={calculation.name}
				autoFocus={calculation.name === ''}
				errorMessage={findErrorMessage(errors, 'name', calculation.id)}
				onChangeText={(name) => onChange({ name })}
			/>
			<PillPicker
				title="First field"
				options={operandOptions}
				selectedValue={calculation.leftFieldId}
				onSelect={(leftFieldId) => onChange({ leftFieldId })}
			/>
			<PillPicker
				title="Operation"
				options={OPERATOR_OPTIONS}
				selectedValue={calculation.operator}
				onSelect={(operator) => onChange({ operator })}
			/>
			<PillPicker
				title="Second field"
				options={operandOptions}
				selectedValue={calculation.rightFieldId}
				onSelect={(rightFieldId) => onChange({ rightFieldId })}
			/>
			{operandMessage !== undefined && (
				<Notice isError icon={CircleAlert}>
					{operandMessage}
				</Notice>
			)}
			<RemoveFieldButton field={calculation} onPress={onRemove} />
		</>
	);
}
