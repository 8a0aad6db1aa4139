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
	const { query, updateQuery, result, status } = library;
	const controls = { query, updateQuery };
	const { formatCount } = useFormatter();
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

	const countText =
		result && status !== 'failed'
			? formatCount(result.entryCount, 'entry', 'entries')
			: 'entries';
	const showButton = <Button label={`Show ${countText}`} className="grow" onPress={closeSheet} />;
	return (
		<>
			<Sheet title="Filters" {...getSheetProps('filters')}>
				{hasTopics && (
					<>
						<TopicFilter {...controls} />
						<PillGroup title="Values">
							<ConditionPills {...controls} />
							<Pill
								icon={Plus}
								label="Add a condition"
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
						label="Clear"
						className="grow"
						isDisabled={!hasFilters(query)}
						onPress={() => updateQuery(NO_FILTERS)}
					/>
					{showButton}
				</SheetFooter>
			</Sheet>
			<Sheet title="Topics" {...getSheetProps('topics')}>
				<TopicFilter {...controls} />
				<SheetFooter>{showButton}</SheetFooter>
			</Sheet>
			<Sheet title="When" {...getSheetProps('date')}>
				<DateFilter {...controls} />
				<TimeFilter {...controls} />
				<SheetFooter>{showButton}</SheetFooter>
			</Sheet>
			<Sheet title="Filter by value" {...getSheetProps('condition')}>
				<ConditionForm topicIds={query.topicIds} onSubmit={submitCondition} />
			</Sheet>
			<Sheet
				title="Sort"
				description="Entries without the value come last. The timeline always goes by date."
				{...getSheetProps('sort')}
			>
				<SortForm {...controls} />
				<SheetFooter>{showButton}</SheetFooter>
			</Sheet>
		</>
	);
}
