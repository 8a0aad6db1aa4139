import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { NearbyOffNotice } from '@/components/sharing/nearby-off-notice';
import { SendEntrySheet } from '@/components/sharing/send-entry-sheet';
import { describeLengthError } from '@/components/sharing/sharing-text';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import type { Contact } from '@/hooks/messages/use-contact';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormatter } from '@/hooks/use-formatter';
import { sendTextMessage } from '@/services/message/message-service';

interface MessageComposerProps {
	readonly contact: Contact;
}

export function MessageComposer({ contact }: MessageComposerProps): ReactNode {
	const services = useServices();
	const formatter = useFormatter();
	const [text, setText] = useState('');
	const [isAttaching, setIsAttaching] = useState(false);
	const hasText = text.trim() !== '';
	const errorMessage = describeLengthError(formatter, text);
	useAnnouncement(errorMessage);
	useDiscardGuard({ hasUnsavedChanges: hasText, title: 'Discard this message?' });

	const sendAction = useAsyncAction(async () => {
		await sendTextMessage(services, contact, text);
		setText('');
		services.adapters.haptics.playEffect('selection');
	}, 'Couldn’t send the message');

	return (
		<View className="gap-1 py-2 pr-4 pl-1">
			{contact.person.kind === 'peer' && (
				<View className="pl-2.5">
					<NearbyOffNotice />
				</View>
			)}
			{errorMessage !== undefined && (
				<Text role="alert" variant="caption" tone="danger" className="pl-16">
					{errorMessage}
				</Text>
			)}
			<View className="flex-row items-end">
				<IconButton
					icon={Paperclip}
					accessibilityLabel="Attach an entry"
					onPress={() => setIsAttaching(true)}
				/>
				<View className="mr-2 min-h-11 flex-1 justify-center rounded-[22px] bg-surface shadow-surface">
					<TextInput
						multiline
						aria-label="Message"
						placeholder="Message"
						value={text}
						onChangeText={setText}
						className="max-h-32 px-4 py-3 font-normal"
					/>
				</View>
				<IconButton
					variant="primary"
					icon={ArrowUp}
					accessibilityLabel="Send message"
					isDisabled={!hasText || errorMessage !== undefined}
					onPress={sendAction.run}
				/>
			</View>
			<SendEntrySheet
				title="Attach an entry"
				getRecipient={() => ({ destination: contact.person, name: contact.name })}
				isOpen={isAttaching}
				onClose={() => setIsAttaching(false)}
			/>
		</View>
	);
}
