import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { ConversationScreen } from '@/components/messages/conversation-screen';
import { getDestinationKey, type Person } from '@/domain/sharing/destination';
import { useContact } from '@/hooks/messages/use-contact';

export default function ConversationRoute(): ReactNode {
	const { t } = useLingui();
	const { publicKey = '', communityId } = useLocalSearchParams<{
		publicKey?: string;
		communityId?: string;
	}>();
	const person: Person = communityId
		? { kind: 'member', communityId, publicKey }
		: { kind: 'peer', publicKey };
	const contact = useContact(person);

	if (!contact) return <NotFoundScreen title={t`Conversation not found`} />;
	return <ConversationScreen key={getDestinationKey(person)} contact={contact} />;
}
