import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';

import { SectionList } from '@/components/community/section-list';
import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';
import { getRequestHref } from '@/hooks/community/community-hrefs';
import { useDataRequests } from '@/hooks/community/use-data-requests';

import { RequestCard } from './request-card';

interface RequestsSectionProps {
	readonly communityId: string;
}

export function RequestsSection({ communityId }: RequestsSectionProps): ReactNode {
	const { t } = useLingui();
	const requests = useDataRequests(communityId);

	function openRequestForm(): void {
		router.push({ pathname: '/community/new-request', params: { communityId } });
	}

	return (
		<SectionList
			communityId={communityId}
			rows={requests}
			renderRow={(details) => (
				<RequestCard
					details={details}
					onPress={() => router.push(getRequestHref(details.request.id))}
				/>
			)}
			getKey={({ request }) => request.id}
			emptyState={
				<StateMessage
					icon={Inbox}
					title={t`No requests`}
					description={t`Need a measurement? Ask the members. Each of them chooses what to send you.`}
				>
					<Button label={t`Ask for data`} onPress={openRequestForm} />
				</StateMessage>
			}
			actionLabel={t`Ask for data`}
			onAction={openRequestForm}
		/>
	);
}
