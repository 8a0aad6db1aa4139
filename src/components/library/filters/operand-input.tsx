import type { ReactNode } from 'react';

import { DateRow } from '@/components/community/requests/request-form-rows';
import { getKeyboardType } from '@/components/entry/keyboard-type';
import { describeValueError } from '@/components/entry/value-error-message';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { Column } from '@/domain/columns';
import { useFormatter } from '@/hooks/use-formatter';

import { listOptions } from './filter-text';

interface OperandInputProps {
	readonly column: Column;
	/** In a form that `parseFieldInput` reads. */
	readonly text: string;
	readonly isInvalid: boolean;
	readonly onChange: (text: string) => void;
	readonly onSubmit: () => void;
}

export function OperandInput({
	column,
	text,
	isInvalid,
	onChange,
	onSubmit,
}: OperandInputProps): ReactNode {
	const formatter = useFormatter();
	if (column.type === 'date') return <DateRow title="Date" date={text} onChange={onChange} />;
	if (column.type === 'bool') {
		return (
			<SegmentedControl
				accessibilityLabel="Value"
				segments={listOptions<string>({ yes: 'Yes', no: 'No' })}
				selectedValue={text}
				onSelect={onChange}
			/>
		);
	}
	const typeError = { code: 'invalid-type', expectedType: column.type } as const;
	return (
		<TextField
			label="Value"
			placeholder={column.type === 'duration' ? 'Such as 30 s or 45 min' : undefined}
			value={text}
			onChangeText={onChange}
			onSubmitEditing={onSubmit}
			errorMessage={isInvalid ? describeValueError(formatter, column, typeError) : undefined}
			keyboardType={getKeyboardType(column)}
			autoCapitalize="none"
			autoCorrect={false}
			returnKeyType="done"
			trailing={
				column.unit !== undefined && (
					<Text tone="muted" numberOfLines={1} className="max-w-[50%] pr-4">
						{column.unit}
					</Text>
				)
			}
		/>
	);
}
