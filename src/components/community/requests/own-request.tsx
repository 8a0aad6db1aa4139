import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Inbox from 'lucide-react-native/icons/inbox';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';

import { GroupedList } from '@/components/community/grouped-list';
import { UnsentItemControls } from '@/components/community/unsent-item-controls';
import { useConfirmWithdrawal } from '@/components/community/use-confirm-withdrawal';
import { navigateBack } from '@/components/layout/navigate-back';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { TopBar } from '@/components/layout/top-bar';
import { IconButton } from '@/components/ui/icon-button';
import { Pill, PillRow } from '@/components/ui/pill';
import { StateMessage } from '@/components/ui/state-message';
import { translateTitledMessage } from '@/components/ui/titled-message';
import type { RequestDetails } from '@/hooks/community/use-data-requests';
import { useMemberNameLookup } from '@/hooks/community/use-member-details';
import { useOutboxItem } from '@/hooks/sharing/use-unsent-item';
import { useServices } from '@/hooks/use-app';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { cancelRequest } from '@/services/community/request-service';

import { AnswerChart } from './answer-chart';
import { AnswerPointRow } from './answer-point-row';
import { RequestSummary } from './request-summary';

const WAITING_TEXT = {
	title: msg`No answers yet`,
	description: msg`They appear here as members send them. Only you see them.`,
};
const UNANSWERED_TEXT = {
	title: msg`No one answered`,
	description: msg`Requests close after 14 days. You can ask again from Requests.`,
};

interface OwnRequestProps {
	readonly details: RequestDetails;
}

/** One of the user's requests, with its answers as a chart and a table. */
export function OwnRequest({ details }: OwnRequestProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { request, field, answers } = details;
	const services = useServices();
	const currentTime = useCurrentTime();
	const item = useOutboxItem(request.id);
	const getMemberName = useMemberNameLookup(request.communityId);
	const { confirmWithdrawal, isPending } = useConfirmWithdrawal(request.communityId);
	const [selectedKey, setSelectedKey] = useState<string>();
	const rows = answers
		.filter(({ senderKey }) => selectedKey === undefined || senderKey === selectedKey)
		.flatMap(({ senderKey, points }) =>
			points.map((point, index) => ({ ...point, senderKey, id: `${senderKey}:${index}` })),
		)
		.sort((left, right) => right.measuredAt - left.measuredAt);

	async function cancelAndClose(): Promise<void> {
		await cancelRequest(services, request.id);
		navigateBack();
	}

	function renderSenderPill(senderKey: string | undefined): ReactNode {
		return (
			<Pill
				key={String(senderKey)}
				label={senderKey ? getMemberName(senderKey) : t`Everyone`}
				isSelected={senderKey === selectedKey}
				onPress={() => setSelectedKey(senderKey)}
			/>
		);
	}

	const removeButton = (
		<IconButton
			icon={Trash2}
			accessibilityLabel={t`Remove request`}
			isDisabled={isPending}
			onPress={() =>
				confirmWithdrawal({ kind: 'request', recordId: request.recordId }, navigateBack)
			}
		/>
	);
	return (
		<Screen>
			<TopBar trailing={!item && removeButton} />
			<GroupedList
				rows={rows}
				renderRow={(row) => (
					<AnswerPointRow
						field={field}
						point={row}
						senderName={getMemberName(row.senderKey)}
						currentTime={currentTime}
					/>
				)}
			>
				<RequestSummary details={details} />
				{item && (
					<UnsentItemControls item={item} kind="request" onCancel={cancelAndClose} />
				)}
				{!item && answers.length === 0 && (
					<StateMessage
						icon={Inbox}
						{...translateTitledMessage(
							formatter,
							details.isExpired ? UNANSWERED_TEXT : WAITING_TEXT,
						)}
					/>
				)}
				{answers.length > 0 && (
					<Section title={t`Answers`}>
						{answers.length > 1 && (
							<PillRow>
								{[undefined, ...answers.map(({ senderKey }) => senderKey)].map(
									renderSenderPill,
								)}
							</PillRow>
						)}
						<AnswerChart subject={details} answerPoints={rows} />
					</Section>
				)}
			</GroupedList>
		</Screen>
	);
}
