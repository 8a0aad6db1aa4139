import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { describeColumns } from '@/components/topic-detail/overview/overview-text';
import { SeparatedList } from '@/components/ui/list-group';
import { ChoiceRow } from '@/components/ui/list-row';
import { Pill, PillRow } from '@/components/ui/pill';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import type { VariableChoice } from '@/domain/compare/resolve-variables';
import { listComparableColumns, listEntryNames, type Variable } from '@/domain/compare/variable';
import { getTextKey } from '@/domain/fields/choices';
import { useFormatter } from '@/hooks/use-formatter';

import { describeDailyValue } from './variable-text';

interface VariableOptionsProps {
	readonly variable: Variable;
	readonly other?: Variable;
	readonly isDaily: boolean;
	readonly canLimitName: boolean;
	readonly onChange: (choice: VariableChoice) => void;
	readonly onClose: () => void;
}

function VariableOptions({
	variable,
	other,
	isDaily,
	canLimitName,
	onChange,
	onClose,
}: VariableOptionsProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { source, column, entryName } = variable;
	const entryNames = canLimitName && !column.isEntryName ? listEntryNames(source) : [];

	function applyChange(change: VariableChoice): void {
		onChange({ columnId: column.id, entryName, ...change });
		onClose();
	}

	return (
		<>
			{entryNames.length > 0 && (
				<PillRow>
					{[undefined, ...entryNames].map((name) => (
						<Pill
							key={name ?? ''}
							label={name ?? t`All entries`}
							isSelected={getTextKey(name ?? '') === getTextKey(entryName ?? '')}
							onPress={() => applyChange({ entryName: name })}
						/>
					))}
				</PillRow>
			)}
			<SeparatedList>
				{listComparableColumns(source.topic, other).map((option) => (
					<ChoiceRow
						key={option.id}
						role="radio"
						title={describeColumns(formatter, [option])}
						description={isDaily ? describeDailyValue(formatter, option) : undefined}
						isSelected={option.id === column.id}
						onPress={() => applyChange({ columnId: option.id })}
					/>
				))}
			</SeparatedList>
		</>
	);
}

/** Picks one side's field and, in a topic with named entries, one name. */
export function VariableSheet({
	isOpen,
	...props
}: VariableOptionsProps & SheetControlProps): ReactNode {
	return (
		<Sheet title={props.variable.source.topic.name} isOpen={isOpen} onClose={props.onClose}>
			<VariableOptions {...props} />
		</Sheet>
	);
}
