import { useLingui } from '@lingui/react/macro';
import { formatISO } from 'date-fns/formatISO';
import type { ReactNode, Ref } from 'react';
import type { TextInput } from 'react-native';

import { ValueField } from '@/components/entry/value-field';
import { DateRow } from '@/components/ui/date-time-control';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Column } from '@/domain/columns';

export function getInitialOperandText({ type }: Column, currentTime: number): string {
	switch (type) {
		case 'date':
			return formatISO(currentTime, { representation: 'date' });
		case 'bool':
			return 'yes';
		case 'number':
		case 'duration':
		case 'text':
			return '';
	}
}

interface OperandInputProps {
	readonly ref?: Ref<TextInput>;
	readonly column: Column;
	/** In a form that `parseFieldInput` reads. */
	readonly text: string;
	readonly errorMessage?: string;
	readonly onChange: (text: string) => void;
	readonly onSubmit: () => void;
}

export function OperandInput({
	ref,
	column,
	text,
	errorMessage,
	onChange,
	onSubmit,
}: OperandInputProps): ReactNode {
	const { t } = useLingui();
	switch (column.type) {
		case 'date':
			return <DateRow title={t`Date`} date={text} onChange={onChange} />;
		case 'bool':
			return (
				<SegmentedControl
					accessibilityLabel={t`Value`}
					segments={[
						{ value: 'yes', label: t`Yes` },
						{ value: 'no', label: t`No` },
					]}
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
					label={t`Value`}
					field={column}
					value={text}
					onChangeText={onChange}
					onSubmitEditing={onSubmit}
					errorMessage={errorMessage}
				/>
			);
	}
}
