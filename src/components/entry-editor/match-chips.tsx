import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { formatDayAndTime } from '@/components/sharing/sharing-text';
import { useTopicPalette } from '@/components/topic/topic-palette';
import { Icon } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { NoteMatch } from '@/domain/entry-editor/note-matches';
import { isMatchApplied } from '@/domain/entry-editor/resolve-draft';
import { findValueError } from '@/domain/entry-editor/validate-draft';
import type { EntryForm } from '@/hooks/entry-editor/use-entry-form';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useSheetItem } from '@/hooks/use-sheet-item';

import { describeMatchValue } from './editor-messages';
import { MatchSheet } from './match-sheet';

interface FormProps {
	readonly form: EntryForm;
}

interface MatchChipProps extends FormProps {
	readonly match: NoteMatch;
	readonly onPress: () => void;
}

function MatchChip({ form, match, onPress }: MatchChipProps): ReactNode {
	const { tint } = useTopicPalette(form.topic.color);
	const valueText = describeMatchValue(useFormatter(), match);
	const isApplied = isMatchApplied(form.resolvedDraft, match);
	const isInvalid = isApplied && findValueError(form.visibleErrors, match.field.id) !== undefined;
	const validTone = isApplied ? 'foreground' : 'muted';
	const tone = isInvalid ? 'danger' : validTone;
	return (
		<Touchable
			aria-label={`${match.field.name} ${valueText}${isApplied ? '' : ', not used'}`}
			accessibilityHint="Moves or removes this value"
			onPress={onPress}
			className="max-w-full py-1"
		>
			<View
				className={cn(
					'flex-row flex-wrap items-center gap-x-1.5 rounded-3xl border border-transparent px-3 py-[7px]',
					isInvalid && 'border-danger',
					!isApplied && 'border-border',
				)}
				style={isApplied && !isInvalid ? { backgroundColor: tint } : undefined}
			>
				{isInvalid && <Icon icon={CircleAlert} size={14} tone="danger" />}
				<Text variant="small" tone={tone} numberOfLines={1} className="max-w-full">
					{match.field.name}
				</Text>
				<Text
					variant="smallLabel"
					tone={tone}
					numberOfLines={1}
					className={cn('max-w-full font-semibold', !isApplied && 'line-through')}
				>
					{valueText}
				</Text>
			</View>
		</Touchable>
	);
}

/** Offers the time that the note starts with, until it is the entry's time. */
function TimeChip({ form }: FormProps): ReactNode {
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const measuredAt = form.resolvedDraft.timeSuggestion?.timestamp;
	if (measuredAt === undefined || measuredAt === form.draft.measuredAt) return null;
	return (
		<Pill
			icon={Clock}
			label={`Set time: ${formatDayAndTime(formatter, measuredAt, currentTime)}`}
			onPress={() => form.session.updateDraft((draft) => ({ ...draft, measuredAt }))}
		/>
	);
}

/** One chip per value in the note. Pressing a chip moves or removes its value. */
export function MatchChips({ form }: FormProps): ReactNode {
	const { item: selectedMatch, openSheet, sheetProps } = useSheetItem<NoteMatch>();

	return (
		<View className="flex-row flex-wrap gap-x-2">
			{form.resolvedDraft.matches.map((match) => (
				<MatchChip
					key={`${match.start}:${match.occurrenceIndex}`}
					form={form}
					match={match}
					onPress={() => openSheet(match)}
				/>
			))}
			<TimeChip form={form} />
			{selectedMatch && <MatchSheet form={form} match={selectedMatch} {...sheetProps} />}
		</View>
	);
}
