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

function describeNextStep({ state, authorName }: RequestDetails): string {
	switch (state) {
		case 'open':
			return 'You pick the entries and see exactly what goes before anything is sent.';
		case 'answered':
			return `Your answer was sent. Only ${authorName} can read it.`;
		case 'declined':
			return `You declined. Nothing was sent, and ${authorName} isn’t told.`;
		case 'expired':
			return 'Requests close after 14 days, so this one can’t be answered.';
	}
}

interface ReceivedRequestProps {
	readonly details: RequestDetails;
}

/** Another member's request, with Decline and Answer. */
export function ReceivedRequest({ details }: ReceivedRequestProps): ReactNode {
	const { id: requestId } = details.request;
	const services = useServices();
	const item = useOutboxItem(requestId);
	const declineAction = useAsyncAction(
		() => declineRequest(services, requestId),
		'Couldn’t decline the request',
	);
	const isOpen = details.state === 'open';

	function openAnswerFlow(): void {
		router.push({ pathname: '/community/answer', params: { requestId } });
	}

	const footer = isOpen ? (
		<View className="flex-row flex-wrap gap-2">
			<Button
				variant="secondary"
				label="Decline"
				className="grow"
				onPress={declineAction.run}
			/>
			<Button label="Answer" className="grow" onPress={openAnswerFlow} />
		</View>
	) : (
		<Button variant="secondary" label="Answer instead" onPress={openAnswerFlow} />
	);
	return (
		<Screen>
			<TopBar />
			<ScrollBody footer={details.isAnswerable && footer}>
				<RequestSummary details={details} />
				{item ? (
					<UnsentItemControls
						item={item}
						noun="answer"
						onCancel={() => cancelAnswer(services, requestId)}
					/>
				) : (
					<Notice icon={isOpen ? Lock : Info}>{describeNextStep(details)}</Notice>
				)}
				{item?.failure && (
					<Notice icon={Lock}>
						Entries that were Only me before this answer are Only me until you send it
						again.
					</Notice>
				)}
			</ScrollBody>
		</Screen>
	);
}
