import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/list-row';
import type { Formatter } from '@/domain/format/formatter';
import type { EarlierEntryCounts, LinkForm } from '@/hooks/shared-topic/use-link-form';
import { useFormatter } from '@/hooks/use-formatter';

function describeEarlierEntries(
	{ formatCount, formatNumber }: Formatter,
	{ entryCount, privateCount, withheldCount }: EarlierEntryCounts,
	isIncluded: boolean,
): string {
	const countText = formatCount(entryCount, 'entry', 'entries');
	if (!isIncluded) return `${countText} won’t go.`;
	const sentences = [
		`${countText} will go.`,
		privateCount > 0 && `${formatNumber(privateCount)} will change from Only me to Public.`,
		withheldCount > 0 && `${formatNumber(withheldCount)} that you chose to keep back won’t go.`,
	];
	return sentences.filter(Boolean).join(' ');
}

export function EarlierEntriesRow({ form }: { readonly form: LinkForm }): ReactNode {
	const formatter = useFormatter();
	const { includesEarlierEntries: isOn = false } = form.choices;
	return (
		<SwitchRow
			title="Earlier entries"
			description={describeEarlierEntries(formatter, form.earlierCounts, isOn)}
			isOn={isOn}
			onChange={(includesEarlierEntries) => form.updateChoices({ includesEarlierEntries })}
		/>
	);
}
