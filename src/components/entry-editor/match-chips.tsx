import { useLingui } from '@lingui/react/macro';
import { isSameMinute } from 'date-fns/isSameMinute';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { formatDayAndTime } from '@/components/sharing/sharing-text';
import { Pill } from '@/components/ui/pill';
import { setTime } from '@/domain/entry-editor/draft-time';
import type { NoteMatch } from '@/domain/entry-editor/note-matches';
import { isMatchApplied } from '@/domain/entry-editor/resolve-draft';
import { findValueError } from '@/domain/entry-editor/validate-draft';
import type { DraftForm } from '@/hooks/entry-editor/use-entry-form';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useSheetItem } from '@/hooks/use-sheet-item';

import { describeMatchValue } from './editor-messages';
import { MatchSheet } from './match-sheet';
import { ValueChip } from './value-chip';

interface FormProps {
	readonly form: DraftForm;
}

/** Shows the time that dates the entry from its note, or offers one that does not. */
export function TimeChip({ form }: FormProps): ReactNode {
	const { t } = useLingui();
	const { timeSuggestion, measuredAt, isTimeFromNote } = form.resolvedDraft;
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	if (!timeSuggestion) return null;

	const timeText = formatDayAndTime(formatter, timeSuggestion.timestamp, currentTime);
	if (isTimeFromNote) {
		return (
			<ValueChip
				variant="note"
				color={form.topic.color}
				icon={Clock}
				trailingIcon={X}
				valueText={timeText}
				accessibilityLabel={t`Time from your note: ${timeText}`}
				accessibilityHint={t`Uses the current time instead`}
				onPress={() => form.updateDraft((draft) => setTime(draft, undefined))}
			/>
		);
	}
	if (measuredAt !== undefined && isSameMinute(measuredAt, timeSuggestion.timestamp)) return null;
	return (
		<Pill
			icon={Clock}
			label={t`Set time: ${timeText}`}
			onPress={() => form.updateDraft((draft) => setTime(draft, timeSuggestion.timestamp))}
		/>
	);
}

/** One chip per value in the note. Pressing a chip moves or removes its value. */
export function MatchChips({ form }: FormProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { item: selectedMatch, openSheet, sheetProps } = useSheetItem<NoteMatch>();

	function renderChip(match: NoteMatch): ReactNode {
		const { id, name: fieldName } = match.field;
		const valueText = describeMatchValue(formatter, match);
		const isApplied = isMatchApplied(form.resolvedDraft, match);
		const appliedVariant = findValueError(form.visibleErrors, id) ? 'invalid' : 'note';
		return (
			<ValueChip
				key={`${match.start}:${id}`}
				variant={isApplied ? appliedVariant : 'unused'}
				color={form.topic.color}
				label={fieldName}
				valueText={valueText}
				accessibilityLabel={
					isApplied ? `${fieldName} ${valueText}` : t`${fieldName} ${valueText}, not used`
				}
				accessibilityHint={t`Moves or removes this value`}
				onPress={() => openSheet(match)}
			/>
		);
	}

	return (
		<>
			{form.resolvedDraft.matches.map(renderChip)}
			{selectedMatch && <MatchSheet form={form} match={selectedMatch} {...sheetProps} />}
		</>
	);
}
