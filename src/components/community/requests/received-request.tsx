import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { UnsentItemControls } from '@/components/community/unsent-item-controls';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { RequestDetails } from '@/hooks/community/use-data-requests';
import { useOutboxItem } from '@/hooks/sharing/use-unsent-item';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { cancelAnswer } from '@/services/community/answer-service';
import { declineRequest } from '@/services/community/request-service';

import { RequestSummary } from './request-summary';

function describeNextStep({ state, authorName }: RequestDetails): MessageDescriptor {
	switch (state) {
		case 'open':
			return msg`You pick the entries and see exactly what goes before anything is sent.`;
		case 'answered':
			return msg`Your answer was sent. Only ${authorName} can read it.`;
		case 'declined':
			return msg`You declined. Nothing was sent, and ${authorName} isn’t told.`;
		case 'expired':
			return msg`Requests close after 14 days, so this one can’t be answered.`;
	}
}

interface ReceivedRequestProps {
	readonly details: RequestDetails;
}

/** Another member's request, with Decline and Answer. */
export function ReceivedRequest({ details }: ReceivedRequestProps): ReactNode {
	const { t } = useLingui();
	const { id: requestId } = details.request;
	const services = useServices();
	const item = useOutboxItem(requestId);
	const declineAction = useAsyncAction(
		() => declineRequest(services, requestId),
		t`Couldn’t decline the request`,
	);
	const isOpen = details.state === 'open';

	function openAnswerFlow(): void {
		router.push({ pathname: '/community/answer', params: { requestId } });
	}

	const footer = isOpen ? (
		<View className="flex-row flex-wrap gap-2">
			<Button
				variant="secondary"
				label={t`Decline`}
				className="grow"
				onPress={declineAction.run}
			/>
			<Button
				label={t({ message: 'Answer', context: 'Verb: answer a data request' })}
				className="grow"
				onPress={openAnswerFlow}
			/>
		</View>
	) : (
		<Button variant="secondary" label={t`Answer instead`} onPress={openAnswerFlow} />
	);
	return (
		<Screen>
			<TopBar />
			<ScrollBody footer={details.isAnswerable && footer}>
				<RequestSummary details={details} />
				{item ? (
					<UnsentItemControls
						item={item}
						kind="answer"
						onCancel={() => cancelAnswer(services, requestId)}
					/>
				) : (
					<Notice icon={isOpen ? Lock : Info}>{t(describeNextStep(details))}</Notice>
				)}
				{item?.failure && (
					<Notice
						icon={Lock}
					>{t`Entries that were Only me before this answer are Only me until you send it again.`}</Notice>
				)}
			</ScrollBody>
		</Screen>
	);
}
