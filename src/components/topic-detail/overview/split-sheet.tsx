import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { OptionSheet } from '@/components/ui/option-sheet';
import type { SheetControlProps } from '@/components/ui/sheet';
import { NO_SPLIT_ID } from '@/domain/topic-view';
import type { Overview } from '@/hooks/topics/use-overview';
import { useFormatter } from '@/hooks/use-formatter';

import { describeSplit } from './overview-text';

interface SplitSheetProps extends SheetControlProps {
	readonly overview: Overview;
}

export function SplitSheet({ overview, ...sheetProps }: SplitSheetProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { splits, split } = overview.settings;
	const splitOptions = splits.map((option) => ({
		value: option.id,
		title: describeSplit(formatter, option),
	}));
	return (
		<OptionSheet
			title={t`Split by`}
			{...sheetProps}
			options={[...splitOptions, { value: NO_SPLIT_ID, title: t`Don’t split` }]}
			selectedValue={split?.id ?? NO_SPLIT_ID}
			onSelect={overview.selectSplit}
		/>
	);
}
