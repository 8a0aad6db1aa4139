import { useLingui } from '@lingui/react/macro';
import SplitIcon from 'lucide-react-native/icons/split';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { STAT_LABELS } from '@/components/helpers/helper-text';
import { SectionTitle } from '@/components/layout/section';
import { DropdownButton } from '@/components/ui/dropdown-button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { MAX_SMALL_ENTRY_COUNT } from '@/domain/chart/chart-settings';
import { NO_SPLIT_ID } from '@/domain/topic-view';
import type { Overview } from '@/hooks/topics/use-overview';
import { useFormatter } from '@/hooks/use-formatter';

import { GroupList } from './group-list';
import { describeSplit } from './overview-text';

export function SplitSection(overview: Overview): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { settings, request, selectSplit, selectGroupStat } = overview;
	const { splits, split, groupStats, groupStat } = settings;
	const [sheetName, setSheetName] = useState<'split' | 'stat'>();
	const isUseful =
		request.source.entryList.entryCount > MAX_SMALL_ENTRY_COUNT ||
		splits.some(({ kind }) => kind === 'field' || kind === 'person');
	if (!split && !isUseful) return null;

	const splitOptions = splits.map((option) => ({
		value: option.id,
		title: describeSplit(formatter, option),
	}));
	return (
		<View>
			{split ? (
				<>
					<View className="-mt-1 flex-row flex-wrap items-center justify-end gap-x-4 pr-1">
						<View className="grow">
							<SectionTitle title={t`Split by`} />
						</View>
						<DropdownButton
							title={t`Split by`}
							valueText={describeSplit(formatter, split)}
							onPress={() => setSheetName('split')}
						/>
						{groupStats.length > 1 && (
							<DropdownButton
								title={t`Each group shows`}
								valueText={t(STAT_LABELS[groupStat])}
								onPress={() => setSheetName('stat')}
							/>
						)}
					</View>
					<GroupList key={split.id} {...overview} />
				</>
			) : (
				<ListGroup>
					<ListRow
						icon={SplitIcon}
						title={t`Split by…`}
						onPress={() => setSheetName('split')}
					/>
				</ListGroup>
			)}
			<OptionSheet
				title={t`Split by`}
				isOpen={sheetName === 'split'}
				onClose={() => setSheetName(undefined)}
				options={[...splitOptions, { value: NO_SPLIT_ID, title: t`Don’t split` }]}
				selectedValue={split?.id ?? NO_SPLIT_ID}
				onSelect={selectSplit}
			/>
			<OptionSheet
				title={t`Each group shows`}
				isOpen={sheetName === 'stat'}
				onClose={() => setSheetName(undefined)}
				options={groupStats.map((value) => ({ value, title: t(STAT_LABELS[value]) }))}
				selectedValue={groupStat}
				onSelect={selectGroupStat}
			/>
		</View>
	);
}
