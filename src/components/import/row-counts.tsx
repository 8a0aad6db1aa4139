import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { Notice } from '@/components/ui/notice';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';

interface CountCardProps {
	readonly count: number;
	readonly label: string;
	readonly isError?: boolean;
}

function CountCard({ count, label, isError = false }: CountCardProps): ReactNode {
	const text = useFormatter().formatNumber(count);
	const hasLargeText = useHasLargeText();
	return (
		<Card
			accessible
			role="group"
			aria-label={`${label}: ${text}`}
			className={hasLargeText ? 'grow p-4' : 'flex-1 p-4'}
		>
			<Figure value={{ text }} label={label} tone={isError ? 'danger' : 'foreground'} />
		</Card>
	);
}

interface RowCountsProps {
	readonly isImported: boolean;
	readonly addedCount: number;
	readonly skippedCount: number;
	readonly duplicateCount: number;
}

export function RowCounts({
	isImported,
	addedCount,
	skippedCount,
	duplicateCount,
}: RowCountsProps): ReactNode {
	const { t } = useLingui();
	const count = useFormatter().formatNumber(duplicateCount);
	const duplicateText = isImported
		? t`${plural(duplicateCount, {
				one: `${count} row was already in your journal.`,
				other: `${count} rows were already in your journal.`,
			})}`
		: t`${plural(duplicateCount, {
				one: `${count} row is already in your journal and won’t be added again.`,
				other: `${count} rows are already in your journal and won’t be added again.`,
			})}`;
	return (
		<>
			<View className="flex-row flex-wrap gap-3">
				<CountCard
					count={addedCount}
					label={
						isImported
							? t({ message: 'Added', context: 'Label of a count of imported rows' })
							: t`Ready to add`
					}
				/>
				<CountCard
					count={skippedCount}
					label={
						isImported
							? t({
									message: 'Skipped',
									context: 'Label of a count of imported rows',
								})
							: t`Will be skipped`
					}
					isError={skippedCount > 0}
				/>
			</View>
			{duplicateCount > 0 && <Notice icon={CopyCheck}>{duplicateText}</Notice>}
		</>
	);
}
