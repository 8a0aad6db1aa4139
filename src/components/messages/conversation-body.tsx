import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { LoadingMessage, StateMessage } from '@/components/ui/state-message';
import { getDestinationKey } from '@/domain/sharing/destination';
import type { Contact } from '@/hooks/messages/use-contact';
import { useMessages } from '@/hooks/messages/use-messages';
import { useJournal } from '@/hooks/use-journal';

import { MessageList } from './message-list';

const PRIVACY_TEXTS = {
	peer: msg`What you send goes straight to their phone when you’re on the same Wi-Fi.`,
	member: msg`Only the two of you can read what you send. The community’s service sees who wrote to whom, never what.`,
};

interface ConversationBodyProps {
	readonly contact: Contact;
}

export function ConversationBody({ contact }: ConversationBodyProps): ReactNode {
	const { t } = useLingui();
	const isFullyLoaded = useJournal((state) => state.isFullyLoaded);
	const messages = useMessages(getDestinationKey(contact.person));

	if (!isFullyLoaded) return <LoadingMessage label={t`Loading messages…`} />;
	if (messages.length > 0) return <MessageList contact={contact} messages={messages} />;
	return (
		<ScrollView className="flex-1" contentContainerClassName="grow px-4">
			<StateMessage
				icon={MessageCircle}
				title={t`No messages yet`}
				description={t(PRIVACY_TEXTS[contact.person.kind])}
			/>
		</ScrollView>
	);
}
