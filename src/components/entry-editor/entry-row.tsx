import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { formatDayAndTime } from '@/components/sharing/sharing-text';
import { Figure } from '@/components/ui/figure';
import { Icon } from '@/components/ui/icon';
import { SeparatedList } from '@/components/ui/list-group';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sortNameFirst } from '@/domain/entry-editor/resolve-draft';
import type { EntryForm } from '@/hooks/entry-editor/use-entry-form';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import { describeDraftError } from './editor-messages';
import { describeEntryRow } from './entry-row-text';
import { FieldRow } from './field-row';
import { TimeSheet } from './time-button';

interface EntryRowProps {
	readonly form: EntryForm;
	readonly index: number;
	/** Whether the entry's time differs from the one in the top bar. */
	readonly hasOwnTime: boolean;
	readonly isExpanded: boolean;
	readonly onToggle: () => void;
}

interface EntrySummaryProps {
	readonly form: EntryForm;
	readonly index: number;
	readonly timeText?: string;
}

function EntrySummary({ form, index, timeText }: EntrySummaryProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const hasLargeText = useHasLargeText();
	const { name, isNewName, headline, valueTexts } = describeEntryRow(formatter, form);
	const detailTexts = name && timeText ? [timeText, ...valueTexts] : valueTexts;
	const entryNumber = formatter.formatNumber(index + 1);
	return (
		<View className={cn('flex-1', !hasLargeText && 'flex-row items-center gap-3')}>
			<View className={hasLargeText ? undefined : 'flex-1'}>
				<Text variant="label">
					{name ?? timeText ?? t`Entry ${entryNumber}`}
					{isNewName && (
						<Text variant="unit" tone="muted">
							{' · '}
							{t({
								message: 'new',
								comment: 'Follows a name that no earlier entry has',
							})}
						</Text>
					)}
				</Text>
				{detailTexts.length > 0 && (
					<Text variant="small" tone="muted">
						{detailTexts.join(' · ')}
					</Text>
				)}
			</View>
			{headline && (
				<Figure
					isSmall
					value={headline}
					className={hasLargeText ? undefined : 'max-w-[55%]'}
				/>
			)}
		</View>
	);
}

/** One of a note's entries: its summary and, while expanded, its values and time. */
export function EntryRow({
	form,
	index,
	hasOwnTime,
	isExpanded,
	onToggle,
}: EntryRowProps): ReactNode {
	const { t } = useLingui();
	const { fieldStates, measuredAt } = form.resolvedDraft;
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const [error] = form.visibleErrors;
	const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
	const timeText =
		measuredAt === undefined ? t`Now` : formatDayAndTime(formatter, measuredAt, currentTime);

	return (
		<View>
			<Touchable
				aria-expanded={isExpanded}
				accessibilityHint={t`Shows or hides this entry’s values`}
				onPress={() => onToggle()}
				className="min-h-14 flex-row items-center gap-2 py-3"
			>
				<EntrySummary
					form={form}
					index={index}
					timeText={hasOwnTime ? timeText : undefined}
				/>
				<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} tone="muted" />
			</Touchable>
			{error && !isExpanded && (
				<Text variant="small" tone="danger" className="-mt-2 pb-3">
					{describeDraftError(formatter, error)}
				</Text>
			)}
			{isExpanded && (
				<View className="-mx-2 mb-2 rounded-2xl bg-background px-3">
					<SeparatedList>
						{sortNameFirst(fieldStates).map((state) => (
							<FieldRow key={state.field.id} form={form} state={state} />
						))}
						<Touchable
							aria-label={t`When: ${timeText}`}
							onPress={() => setIsTimeSheetOpen(true)}
							className="min-h-13 flex-row flex-wrap items-center justify-between gap-x-3 py-3.5"
						>
							<Text>{t`When`}</Text>
							<Text variant="label">{timeText}</Text>
						</Touchable>
					</SeparatedList>
				</View>
			)}
			<TimeSheet
				form={form}
				isOpen={isTimeSheetOpen}
				onClose={() => setIsTimeSheetOpen(false)}
			/>
		</View>
	);
}
