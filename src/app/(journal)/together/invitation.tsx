import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { InvitationScreen } from '@/components/shared-topic/invitation-screen';
import type { TopicInvitation } from '@/domain/shared-topic/partner-link';
import { useJournal } from '@/hooks/use-journal';

export default function InvitationRoute(): ReactNode {
	const { invitationId } = useLocalSearchParams<{ invitationId: string }>();
	// Stays on screen while the screen animates out.
	const [answeredInvitation, setAnsweredInvitation] = useState<TopicInvitation>();
	const invitation =
		useJournal((state) => state.topicInvitations.get(invitationId)) ?? answeredInvitation;

	if (!invitation) {
		return (
			<NotFoundScreen
				title="Invitation not found"
				description="It may have been cancelled."
			/>
		);
	}
	return (
		<InvitationScreen
			invitation={invitation}
			onAnswer={() => setAnsweredInvitation(invitation)}
		/>
	);
}
