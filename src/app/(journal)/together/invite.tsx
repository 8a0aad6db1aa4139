import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { InviteScreen } from '@/components/shared-topic/invite-screen';
import { parsePersonKey } from '@/domain/sharing/destination';
import { useContact } from '@/hooks/messages/use-contact';
import { useJournal } from '@/hooks/use-journal';

export default function InviteRoute(): ReactNode {
	const { t } = useLingui();
	const { topicId, personKey = '' } = useLocalSearchParams<{
		topicId: string;
		personKey?: string;
	}>();
	const topic = useJournal(({ topics }) => topics.get(topicId));
	const contact = useContact(parsePersonKey(personKey));

	if (!topic) return <NotFoundScreen title={t`Topic not found`} />;
	if (contact?.reachability !== 'reachable') {
		return (
			<NotFoundScreen
				title={t`Person not found`}
				description={t`They may have unpaired or left.`}
			/>
		);
	}
	return <InviteScreen topic={topic} invitee={contact} />;
}
