import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { GroupedList } from '@/components/community/grouped-list';
import { PageTitle } from '@/components/layout/page-title';
import { TopBar } from '@/components/layout/top-bar';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import {
	type AnswerError,
	createAnswerPoints,
	validateAnswer,
} from '@/domain/community/data-request';
import type { FieldPair } from '@/domain/community/field-mapping';
import type { Entry } from '@/domain/entry';
import type { Formatter } from '@/domain/format/formatter';
import type { RequestDetails } from '@/hooks/community/use-data-requests';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { answerRequest } from '@/services/community/answer-service';
import { MAX_ANSWER_POINT_COUNT } from '@tare/protocol/community/limits';

import { AnswerPointRow } from './answer-point-row';

function describeAnswerError(formatter: Formatter, code: AnswerError): string {
	const maxValueCount = formatter.formatNumber(MAX_ANSWER_POINT_COUNT);
	switch (code) {
		case 'no-values':
			return formatter.translate(msg`Pick at least one entry.`);
		case 'too-many-values':
			return formatter.translate(
				msg`An answer holds up to ${maxValueCount} values. Pick fewer entries.`,
			);
		case 'too-large':
			return formatter.translate(msg`An answer holds up to 1 MB. Pick fewer entries.`);
	}
}

interface AnswerPreviewProps {
	readonly details: RequestDetails;
	readonly fieldPair: FieldPair;
	readonly entries: readonly Entry[];
	readonly onBack: () => void;
	readonly onSent: () => void;
}

/** Shows exactly what the requester receives. Nothing is granted or queued before "Send". */
export function AnswerPreview({
	details,
	fieldPair,
	entries,
	onBack,
	onSent,
}: AnswerPreviewProps): ReactNode {
	const { t } = useLingui();
	const { request, field, authorName } = details;
	const services = useServices();
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	useHardwareBack(onBack);

	const sendAction = useAsyncAction(
		async () => {
			await answerRequest(services, {
				requestId: request.id,
				requesterName: authorName,
				fieldPair,
				entries,
			});
			services.adapters.haptics.playEffect('success');
			onSent();
		},
		t`Couldn’t save your answer`,
	);

	const points = createAnswerPoints(entries, fieldPair);
	const errorCode = validateAnswer(points);
	const privateCount = entries.filter(({ visibility }) => visibility === 'private').length;
	const privateCountText = formatter.formatNumber(privateCount);
	const valueCount = points.length;
	const valueCountText = formatter.formatNumber(valueCount);
	const fieldName = field.name;
	return (
		<>
			<TopBar onBack={onBack} />
			<GroupedList
				rows={points.map((point, index) => ({ ...point, id: String(index) }))}
				renderRow={(point) => (
					<AnswerPointRow field={field} point={point} currentTime={currentTime} />
				)}
				footer={
					<Button
						label={t`${plural(valueCount, {
							one: `Send ${valueCountText} value`,
							other: `Send ${valueCountText} values`,
						})}`}
						isDisabled={errorCode !== undefined || !details.isAnswerable}
						isPending={sendAction.isPending}
						onPress={sendAction.run}
					/>
				}
			>
				<PageTitle title={t`This is what goes`} subtitle={t`Only to ${authorName}`} />
				{errorCode && (
					<Notice icon={CircleAlert} isError>
						{describeAnswerError(formatter, errorCode)}
					</Notice>
				)}
				<Notice icon={Lock}>
					{t`Only ${fieldName} and each date and time. Other values, notes, photos and later edits are never sent.`}
				</Notice>
				{privateCount > 0 && (
					<Notice icon={UsersRound}>
						{t`${plural(privateCount, {
							one: `${privateCountText} entry is Only me. Sending makes it Public for ${authorName} alone.`,
							other: `${privateCountText} entries are Only me. Sending makes them Public for ${authorName} alone.`,
						})}`}
					</Notice>
				)}
			</GroupedList>
		</>
	);
}
