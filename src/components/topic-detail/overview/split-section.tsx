import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { STAT_LABELS } from '@/components/helpers/helper-text';
import { SectionTitle } from '@/components/layout/section';
import { DropdownButton } from '@/components/ui/dropdown-button';
import { OptionSheet } from '@/components/ui/option-sheet';
import type { Overview } from '@/hooks/topics/use-overview';
import { useFormatter } from '@/hooks/use-formatter';

import { GroupList } from './group-list';
import { describeSplit } from './overview-text';

interface SplitSectionProps extends Overview {
	readonly onChooseSplit: () => void;
}

export function SplitSection({ onChooseSplit, ...overview }: SplitSectionProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { split, groupStats, groupStat } = overview.settings;
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	if (!split) return null;

	return (
		<View>
			<View className="-mt-1 flex-row flex-wrap items-center justify-end gap-x-4 pr-1">
				<View className="grow">
					<SectionTitle title={t`Split by`} />
				</View>
				<DropdownButton
					title={t`Split by`}
					valueText={describeSplit(formatter, split)}
					onPress={onChooseSplit}
				/>
				{groupStats.length > 1 && (
					<DropdownButton
						title={t`Each group shows`}
						valueText={t(STAT_LABELS[groupStat])}
						onPress={() => setIsSheetOpen(true)}
					/>
				)}
			</View>
			<GroupList key={split.id} {...overview} />
			<OptionSheet
				title={t`Each group shows`}
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
				options={groupStats.map((value) => ({ value, title: t(STAT_LABELS[value]) }))}
				selectedValue={groupStat}
				onSelect={overview.selectGroupStat}
			/>
		</View>
	);
}
