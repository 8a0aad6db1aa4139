import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';

import { describeEndedSharing } from '@/components/repair/recipient-text';
import { TopicIcon } from '@/components/topic/topic-icon';
import { SeparatedList } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import type { Entry } from '@/domain/entry';
import type { Formatter } from '@/domain/format/formatter';
import type { FieldMove, MovePlan } from '@/domain/repair/plan-move';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';

function describeFieldMove(formatter: Formatter, fieldMove: FieldMove): string {
	const { sourceField, targetField, notedCount } = fieldMove;
	const countText = formatter.formatCount(notedCount, 'entry', 'entries');
	if (!targetField) return `No matching field. Kept in the note of ${countText}.`;
	if (notedCount > 0) {
		return `Outside the limits of ${targetField.name} in ${countText}, and kept in the note there.`;
	}
	return targetField.unit && targetField.unit !== sourceField.unit
		? `Goes into ${targetField.name}, converted to ${targetField.unit}.`
		: `Goes into ${targetField.name}.`;
}

function describeFirstError(formatter: Formatter, { errors, request }: MovePlan): string {
	const field = errors[0]?.field;
	const entryCount = errors.filter((error) => error.field === field).length;
	const countText = formatter.formatCount(entryCount, 'entry', 'entries');
	return field
		? `${request.targetTopic.name} requires ${field.name}, which ${countText} would lack. Make that field optional first.`
		: `The values that don’t fit would make the note of ${countText} too long. Shorten it first.`;
}

interface MovePreviewProps {
	readonly plan: MovePlan;
	/** The selected entries, before the move. */
	readonly entries: readonly Entry[];
}

export function MovePreview({ plan, entries }: MovePreviewProps): ReactNode {
	const formatter = useFormatter();
	const { targetTopic } = plan.request;
	const drafts = useJournal((state) => state.drafts);
	const sharingText = describeEndedSharing(
		formatter,
		entries.filter(({ topicId }) => topicId !== targetTopic.id),
	);
	return (
		<>
			{plan.errors.length > 0 && (
				<Notice isError icon={CircleAlert}>
					{describeFirstError(formatter, plan)}
				</Notice>
			)}
			<SeparatedList>
				<ListRow
					title={`To ${targetTopic.name}`}
					leading={<TopicIcon topic={targetTopic} />}
				/>
				{plan.fieldMoves.map((fieldMove, index) => (
					<ListRow
						key={index}
						icon={fieldMove.notedCount > 0 ? NotebookPen : ArrowRight}
						title={fieldMove.sourceField.name}
						description={describeFieldMove(formatter, fieldMove)}
					/>
				))}
			</SeparatedList>
			{plan.movedEntries.some(({ id }) => drafts.has(id)) && (
				<Notice icon={CircleAlert}>
					Your unsaved edits of these entries are discarded.
				</Notice>
			)}
			<Notice icon={Lock}>{sharingText ?? 'Nothing is sent to anyone.'}</Notice>
		</>
	);
}
