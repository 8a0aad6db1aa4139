import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout/screen';
import { getDestinationKey } from '@/domain/sharing/destination';
import type { Contact } from '@/hooks/messages/use-contact';
import { useMarkRead } from '@/hooks/messages/use-mark-read';

import { ConversationBody } from './conversation-body';
import { ConversationHeader } from './conversation-header';
import { MessageComposer } from './message-composer';
import { UnreachableNotice } from './unreachable-notice';

interface ConversationScreenProps {
	readonly contact: Contact;
}

export function ConversationScreen({ contact }: ConversationScreenProps): ReactNode {
	const insets = useSafeAreaInsets();
	const conversationId = getDestinationKey(contact.person);
	useMarkRead(conversationId);

	return (
		<Screen>
			<ConversationHeader contact={contact} />
			{/* The open keyboard covers the bottom inset, so the offset subtracts it. */}
			<KeyboardAvoidingView
				behavior="padding"
				keyboardVerticalOffset={-insets.bottom}
				style={{ flex: 1 }}
			>
				<ConversationBody contact={contact} />
				<View style={{ paddingBottom: insets.bottom }}>
					{contact.reachability === 'reachable' ? (
						<MessageComposer key={conversationId} contact={contact} />
					) : (
						<UnreachableNotice
							reachability={contact.reachability}
							detailsHref={contact.detailsHref}
						/>
					)}
				</View>
			</KeyboardAvoidingView>
		</Screen>
	);
}
