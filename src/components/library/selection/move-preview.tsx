import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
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
	const { translate } = formatter;
	const { sourceField, targetField, notedCount: entryCount } = fieldMove;
	const count = formatter.formatNumber(entryCount);
	if (!targetField) {
		return translate(
			msg`${plural(entryCount, {
				one: `No matching field. Kept in the note of ${count} entry.`,
				other: `No matching field. Kept in the note of ${count} entries.`,
			})}`,
		);
	}
	const { name: fieldName, unit } = targetField;
	if (entryCount > 0) {
		return translate(
			msg`${plural(entryCount, {
				one: `Outside the limits of ${fieldName} in ${count} entry, and kept in the note there.`,
				other: `Outside the limits of ${fieldName} in ${count} entries, and kept in the note there.`,
			})}`,
		);
	}
	return translate(
		unit && unit !== sourceField.unit
			? msg`Goes into ${fieldName}, converted to ${unit}.`
			: msg`Goes into ${fieldName}.`,
	);
}

function describeFirstError(formatter: Formatter, { errors, request }: MovePlan): string {
	const field = errors[0]?.field;
	const entryCount = errors.filter((error) => error.field === field).length;
	const count = formatter.formatNumber(entryCount);
	if (!field) {
		return formatter.translate(
			msg`${plural(entryCount, {
				one: `The values that don’t fit would make the note of ${count} entry too long. Shorten it first.`,
				other: `The values that don’t fit would make the note of ${count} entries too long. Shorten it first.`,
			})}`,
		);
	}
	const topicName = request.targetTopic.name;
	const fieldName = field.name;
	return formatter.translate(
		msg`${plural(entryCount, {
			one: `${topicName} requires ${fieldName}, which ${count} entry would lack. Make that field optional first.`,
			other: `${topicName} requires ${fieldName}, which ${count} entries would lack. Make that field optional first.`,
		})}`,
	);
}

interface MovePreviewProps {
	readonly plan: MovePlan;
	/** The selected entries, before the move. */
	readonly entries: readonly Entry[];
}

export function MovePreview({ plan, entries }: MovePreviewProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { targetTopic } = plan.request;
	const drafts = useJournal((state) => state.drafts);
	const sharingText = describeEndedSharing(
		formatter,
		entries.filter(({ topicId }) => topicId !== targetTopic.id),
	);
	const topicName = targetTopic.name;
	return (
		<>
			{plan.errors.length > 0 && (
				<Notice isError icon={CircleAlert}>
					{describeFirstError(formatter, plan)}
				</Notice>
			)}
			<SeparatedList>
				<ListRow
					title={t({
						message: `To ${topicName}`,
						comment: 'The topic to which entries move',
					})}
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
					{t`Your unsaved edits of these entries are discarded.`}
				</Notice>
			)}
			<Notice icon={Lock}>{sharingText ?? t`Nothing is sent to anyone.`}</Notice>
		</>
	);
}
