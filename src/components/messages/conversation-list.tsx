import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';

import { FindPeopleButtons } from '@/components/sharing/find-people-buttons';
import { ListGroup } from '@/components/ui/list-group';
import { LoadingMessage, StateMessage } from '@/components/ui/state-message';
import { useConversationSummaries } from '@/hooks/messages/use-messages';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useJournal } from '@/hooks/use-journal';

import { ConversationRow } from './conversation-row';
import { NewMessageButton } from './new-message-button';

/** Its parent scrolls, and has the screen's padding. */
export function ConversationList(): ReactNode {
	const { t } = useLingui();
	const currentTime = useCurrentTime();
	const isFullyLoaded = useJournal((state) => state.isFullyLoaded);
	const summaries = useConversationSummaries();
	const hasContacts = useJournal((state) => state.peers.size + state.communities.size > 0);

	if (!isFullyLoaded) return <LoadingMessage label={t`Loading messages…`} />;
	if (summaries.length === 0) {
		return (
			<StateMessage
				icon={MessageCircle}
				title={t`No messages yet`}
				description={t`Write to someone you’ve paired with in Nearby, or to a member of a community.`}
			>
				{hasContacts ? (
					<NewMessageButton variant="primary" />
				) : (
					<FindPeopleButtons onNavigate={(href) => router.navigate(href)} />
				)}
			</StateMessage>
		);
	}
	return (
		<>
			<ListGroup>
				{summaries.map((summary) => (
					<ConversationRow
						key={summary.conversation.id}
						{...summary}
						currentTime={currentTime}
					/>
				))}
			</ListGroup>
			{hasContacts && <NewMessageButton variant="secondary" />}
		</>
	);
}
