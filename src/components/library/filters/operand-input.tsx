import type { ReactNode, Ref } from 'react';
import type { TextInput } from 'react-native';

import { describeExpectedValue } from '@/components/entry/value-error-message';
import { ValueField } from '@/components/entry/value-field';
import { DateRow } from '@/components/ui/date-time-control';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Column } from '@/domain/columns';

import { listOptions } from './filter-text';

interface OperandInputProps {
	readonly ref: Ref<TextInput>;
	readonly column: Column;
	/** In a form that `parseFieldInput` reads. */
	readonly text: string;
	readonly isInvalid: boolean;
	readonly onChange: (text: string) => void;
	readonly onSubmit: () => void;
}

export function OperandInput({
	ref,
	column,
	text,
	isInvalid,
	onChange,
	onSubmit,
}: OperandInputProps): ReactNode {
	switch (column.type) {
		case 'date':
			return <DateRow title="Date" date={text} onChange={onChange} />;
		case 'bool':
			return (
				<SegmentedControl
					accessibilityLabel="Value"
					segments={listOptions<string>({ yes: 'Yes', no: 'No' })}
					selectedValue={text}
					onSelect={onChange}
				/>
			);
		case 'number':
		case 'duration':
		case 'text':
			return (
				<ValueField
					ref={ref}
					label="Value"
					field={column}
					value={text}
					onChangeText={onChange}
					onSubmitEditing={onSubmit}
					errorMessage={isInvalid ? describeExpectedValue(column) : undefined}
				/>
			);
	}
}
