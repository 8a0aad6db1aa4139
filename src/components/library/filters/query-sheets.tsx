import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Pill } from '@/components/ui/pill';
import { PillGroup } from '@/components/ui/pill-picker';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import {
	addCondition,
	type FieldCondition,
	hasFilters,
	NO_FILTERS,
} from '@/domain/query/library-query';
import type { Library } from '@/hooks/library/use-library';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';

import { SourceFilter, TopicFilter } from './choice-filters';
import { ConditionForm } from './condition-form';
import { ConditionPills } from './condition-pills';
import { DateFilter } from './date-filter';
import { SortForm } from './sort-form';
import { TimeFilter } from './time-filter';

export type SheetName = 'filters' | 'topics' | 'date' | 'condition' | 'sort';

interface QuerySheetsProps {
	readonly library: Library;
	/** The open sheet, if any. */
	readonly sheetName?: SheetName;
	readonly onChangeSheet: (sheetName: SheetName | undefined) => void;
}

/** The sheets that edit the query. Each choice applies at once. */
export function QuerySheets({ library, sheetName, onChangeSheet }: QuerySheetsProps): ReactNode {
	const { t } = useLingui();
	const { query, updateQuery, result, status } = library;
	const controls = { query, updateQuery };
	const { formatNumber } = useFormatter();
	const hasTopics = useJournal((state) => state.topics.size > 0);

	function closeSheet(): void {
		onChangeSheet(undefined);
	}

	function getSheetProps(name: SheetName): SheetControlProps {
		return { isOpen: name === sheetName, onClose: closeSheet };
	}

	function submitCondition(condition: FieldCondition): void {
		updateQuery(addCondition(query, condition));
		closeSheet();
	}

	const entryCount = result?.entryCount ?? 0;
	const count = formatNumber(entryCount);
	const showLabel =
		result && status !== 'failed'
			? t`${plural(entryCount, {
					one: `Show ${count} entry`,
					other: `Show ${count} entries`,
				})}`
			: t`Show entries`;
	const showButton = <Button label={showLabel} className="grow" onPress={closeSheet} />;
	return (
		<>
			<Sheet title={t`Filters`} {...getSheetProps('filters')}>
				{hasTopics && (
					<>
						<TopicFilter {...controls} />
						<PillGroup title={t`Values`}>
							<ConditionPills {...controls} />
							<Pill
								icon={Plus}
								label={t`Add a condition`}
								onPress={() => onChangeSheet('condition')}
							/>
						</PillGroup>
					</>
				)}
				<DateFilter {...controls} />
				<TimeFilter {...controls} />
				<SourceFilter {...controls} />
				<SheetFooter className="flex-row flex-wrap">
					<Button
						variant="secondary"
						label={t({ message: 'Clear', context: 'Remove every filter' })}
						className="grow"
						isDisabled={!hasFilters(query)}
						onPress={() => updateQuery(NO_FILTERS)}
					/>
					{showButton}
				</SheetFooter>
			</Sheet>
			<Sheet title={t`Topics`} {...getSheetProps('topics')}>
				<TopicFilter {...controls} />
				<SheetFooter>{showButton}</SheetFooter>
			</Sheet>
			<Sheet
				title={t({ message: 'When', comment: 'Title of the date and time filters' })}
				{...getSheetProps('date')}
			>
				<DateFilter {...controls} />
				<TimeFilter {...controls} />
				<SheetFooter>{showButton}</SheetFooter>
			</Sheet>
			<Sheet title={t`Filter by value`} {...getSheetProps('condition')}>
				<ConditionForm topicIds={query.topicIds} onSubmit={submitCondition} />
			</Sheet>
			<Sheet
				title={t`Sort`}
				description={t`Entries without the value come last. The timeline always goes by date.`}
				{...getSheetProps('sort')}
			>
				<SortForm {...controls} />
				<SheetFooter>{showButton}</SheetFooter>
			</Sheet>
		</>
	);
}
