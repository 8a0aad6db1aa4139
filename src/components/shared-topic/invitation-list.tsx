import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/messages/avatar';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { getInvitationHref } from '@/hooks/shared-topic/link-hrefs';
import { useJournal } from '@/hooks/use-journal';

/** The invitations that await the user's answer. Renders nothing without one. */
export function InvitationList(): ReactNode {
	const { t } = useLingui();
	const invitations = useJournal((state) => state.topicInvitations);
	if (invitations.size === 0) return null;
	return (
		<ListGroup>
			{[...invitations.values()].map(({ id, person, name, offer }) => {
				const topicName = offer.topic.name;
				return (
					<ListRow
						key={id}
						leading={<Avatar name={name} colorKey={person.publicKey} />}
						title={t`Keep ${topicName} together?`}
						description={t`An invitation from ${name}`}
						onPress={() => router.push(getInvitationHref(id))}
					/>
				);
			})}
		</ListGroup>
	);
}
