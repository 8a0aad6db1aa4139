import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DateTimeControl } from '@/components/ui/date-time-control';
import { IconButton } from '@/components/ui/icon-button';
import { Pill } from '@/components/ui/pill';
import type { Entry } from '@/domain/entry';
import type { FieldState } from '@/domain/entry-editor/resolve-draft';
import { useAdapters } from '@/hooks/use-app';
import type { TopicColor } from '@tare/protocol/topic-appearance';

export interface FieldControlProps {
	readonly state: FieldState;
	readonly color: TopicColor;
	/** The topic's newest entries. */
	readonly history: readonly Entry[];
	readonly placeholder: string;
	readonly isInvalid: boolean;
	/** Whether the control is below its label rather than beside it. */
	readonly isStacked: boolean;
	/** Receives text that `parseFieldInput` reads; empty text clears the field. */
	readonly onChangeText: (text: string) => void;
	readonly onFocusChange: (isFocused: boolean) => void;
}

const BOOLEAN_OPTIONS = [
	{ label: msg`Yes`, value: true, inputText: 'yes' },
	{ label: msg`No`, value: false, inputText: 'no' },
];

/** Pressing the selected answer clears it, since an unanswered field differs from "No". */
export function BooleanControl({ state, onChangeText }: FieldControlProps): ReactNode {
	const { t } = useLingui();
	return (
		<View role="radiogroup" aria-label={state.field.name} className="flex-row gap-2 py-1">
			{BOOLEAN_OPTIONS.map(({ label, value, inputText }) => (
				<Pill
					key={inputText}
					label={t(label)}
					accessibilityLabel={`${state.field.name}: ${t(label)}`}
					isSelected={state.value === value}
					onPress={() => onChangeText(state.value === value ? '' : inputText)}
				/>
			))}
		</View>
	);
}

export function DateControl({ state, onChangeText }: FieldControlProps): ReactNode {
	const { t } = useLingui();
	const { field, value } = state;
	const fieldName = field.name;
	const { clock } = useAdapters();

	function setDate(date: Date | number): void {
		onChangeText(formatISO(date, { representation: 'date' }));
	}

	if (typeof value !== 'string') {
		return (
			<Pill
				icon={CalendarPlus}
				label={t`Add date`}
				accessibilityLabel={t`${fieldName}: Add date`}
				onPress={() => setDate(clock.getTime())}
			/>
		);
	}
	return (
		<View className="-mr-3 flex-row items-center py-1">
			<DateTimeControl
				mode="date"
				accessibilityLabel={fieldName}
				timestamp={parseISO(value).getTime()}
				onChange={setDate}
			/>
			<IconButton
				icon={X}
				accessibilityLabel={t`Clear ${fieldName}`}
				onPress={() => onChangeText('')}
			/>
		</View>
	);
}
