import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { GroupedList } from '@/components/community/grouped-list';
import { navigateBack } from '@/components/layout/navigate-back';
import { PageTitle } from '@/components/layout/page-title';
import { TopBar } from '@/components/layout/top-bar';
import { Button } from '@/components/ui/button';
import { ChoiceRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import type { FieldPair } from '@/domain/community/field-mapping';
import type { Entry } from '@/domain/entry';
import { formatValueText } from '@/domain/format/value-format';
import type { RequestDetails } from '@/hooks/community/use-data-requests';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormatter } from '@/hooks/use-formatter';

import { AnswerPreview } from './answer-preview';
import { formatReadingTime } from './request-text';

interface AnswerPickerProps {
	readonly details: RequestDetails;
	readonly fieldPair: FieldPair;
	/** The entries that match the request. */
	readonly entries: readonly Entry[];
}

export function AnswerPicker({ details, fieldPair, entries }: AnswerPickerProps): ReactNode {
	const { t } = useLingui();
	const { localField } = fieldPair;
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
	const [isPreviewing, setIsPreviewing] = useState(false);
	const markSaved = useDiscardGuard({
		hasUnsavedChanges: selectedIds.size > 0,
		title: t`Discard this answer?`,
	});
	const selectedEntries = entries.filter(({ id }) => selectedIds.has(id));
	const areAllSelected = selectedEntries.length === entries.length;

	function toggleEntry(entryId: string): void {
		const nextIds = new Set(selectedIds);
		if (!nextIds.delete(entryId)) nextIds.add(entryId);
		setSelectedIds(nextIds);
	}

	function closeAfterSending(): void {
		markSaved();
		navigateBack();
	}

	function renderEntry({ id, values, measuredAt, visibility }: Entry): ReactNode {
		return (
			<ChoiceRow
				role="checkbox"
				title={formatValueText(formatter, localField, values[localField.id] ?? '')}
				description={`${formatReadingTime(formatter, measuredAt, currentTime)} · ${visibility === 'private' ? t`Only me` : t`Public`}`}
				isSelected={selectedIds.has(id)}
				onPress={() => toggleEntry(id)}
			/>
		);
	}

	if (isPreviewing) {
		return (
			<AnswerPreview
				details={details}
				fieldPair={fieldPair}
				entries={selectedEntries}
				onBack={() => setIsPreviewing(false)}
				onSent={closeAfterSending}
			/>
		);
	}
	const fieldName = localField.name;
	const { authorName } = details;
	const selectedCount = formatter.formatNumber(selectedEntries.length);
	const entryCount = formatter.formatNumber(entries.length);
	return (
		<>
			<TopBar isEditor />
			<GroupedList
				rows={entries}
				renderRow={renderEntry}
				footer={
					<Button
						label={t`Preview`}
						isDisabled={selectedEntries.length === 0}
						onPress={() => setIsPreviewing(true)}
					/>
				}
			>
				<PageTitle title={t`Pick entries`} subtitle={t`${fieldName}, for ${authorName}`} />
				<View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-2 pl-1">
					<Text variant="smallLabel" accessibilityLiveRegion="polite">
						{t`${selectedCount} of ${entryCount} picked`}
					</Text>
					<Pill
						label={
							areAllSelected
								? t({ message: 'Clear', context: 'Deselect every entry' })
								: t`Select all`
						}
						onPress={() =>
							setSelectedIds(
								new Set(areAllSelected ? [] : entries.map(({ id }) => id)),
							)
						}
					/>
				</View>
			</GroupedList>
		</>
	);
}
