import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { InvitationScreen } from '@/components/shared-topic/invitation-screen';
import type { TopicInvitation } from '@/domain/shared-topic/partner-link';
import { useJournal } from '@/hooks/use-journal';

export default function InvitationRoute(): ReactNode {
	const { t } = useLingui();
	const { invitationId } = useLocalSearchParams<{ invitationId: string }>();
	// Stays on screen while the screen animates out.
	const [answeredInvitation, setAnsweredInvitation] = useState<TopicInvitation>();
	const invitation =
		useJournal((state) => state.topicInvitations.get(invitationId)) ?? answeredInvitation;

	if (!invitation) {
		return (
			<NotFoundScreen
				title={t`Invitation not found`}
				description={t`It may have been cancelled.`}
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
