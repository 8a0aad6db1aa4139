import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/list-row';
import type { Formatter } from '@/domain/format/formatter';
import type { EarlierEntrySummary, LinkForm } from '@/hooks/shared-topic/use-link-form';
import { useFormatter } from '@/hooks/use-formatter';

function describeOutcome(
	{ formatNumber, translate }: Formatter,
	{ entryCount, hasPrivateEntries }: EarlierEntrySummary,
	isIncluded: boolean,
): string {
	const count = formatNumber(entryCount);
	if (!isIncluded) {
		return translate(
			msg`${plural(entryCount, { one: `${count} entry won’t go.`, other: `${count} entries won’t go.` })}`,
		);
	}
	if (!hasPrivateEntries) {
		return translate(
			msg`${plural(entryCount, { one: `${count} entry will go.`, other: `${count} entries will go.` })}`,
		);
	}
	return translate(
		msg`${plural(entryCount, {
			one: `${count} entry will go, and Only me ones become Public.`,
			other: `${count} entries will go, and Only me ones become Public.`,
		})}`,
	);
}

function describeWithheldEntries(
	{ formatNumber, translate }: Formatter,
	entryCount: number,
): string {
	const count = formatNumber(entryCount);
	return translate(
		msg`${plural(entryCount, {
			one: `${count} that you set to Only me or unshared yourself won’t go.`,
			other: `${count} that you set to Only me or unshared yourself won’t go.`,
		})}`,
	);
}

export function EarlierEntriesRow({ form }: { readonly form: LinkForm }): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { includesEarlierEntries: isOn = false } = form.choices;
	const { withheldCount } = form.earlierSummary;
	const sentences = [
		describeOutcome(formatter, form.earlierSummary, isOn),
		isOn && withheldCount > 0 && describeWithheldEntries(formatter, withheldCount),
	];
	return (
		<SwitchRow
			title={t`Earlier entries`}
			description={sentences.filter(Boolean).join(' ')}
			isOn={isOn}
			onChange={(includesEarlierEntries) => form.updateChoices({ includesEarlierEntries })}
		/>
	);
}
