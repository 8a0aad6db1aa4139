import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/list-row';
import type { Formatter } from '@/domain/format/formatter';
import type { EarlierEntrySummary, LinkForm } from '@/hooks/shared-topic/use-link-form';
import { useFormatter } from '@/hooks/use-formatter';

function describeEarlierEntries(
	{ formatCount, formatNumber }: Formatter,
	{ entryCount, hasPrivateEntries, withheldCount }: EarlierEntrySummary,
	isIncluded: boolean,
): string {
	const countText = formatCount(entryCount, 'entry', 'entries');
	if (!isIncluded) return `${countText} won’t go.`;
	const sentences = [
		hasPrivateEntries
			? `${countText} will go, and Only me ones become Public.`
			: `${countText} will go.`,
		withheldCount > 0 &&
			`${formatNumber(withheldCount)} that you set to Only me or unshared yourself won’t go.`,
	];
	return sentences.filter(Boolean).join(' ');
}

export function EarlierEntriesRow({ form }: { readonly form: LinkForm }): ReactNode {
	const formatter = useFormatter();
	const { includesEarlierEntries: isOn = false } = form.choices;
	return (
		<SwitchRow
			title="Earlier entries"
			description={describeEarlierEntries(formatter, form.earlierSummary, isOn)}
			isOn={isOn}
			onChange={(includesEarlierEntries) => form.updateChoices({ includesEarlierEntries })}
		/>
	);
}
