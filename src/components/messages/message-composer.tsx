import { useLingui } from '@lingui/react/macro';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { NearbyOffNotice } from '@/components/sharing/nearby-off-notice';
import { SendEntrySheet } from '@/components/sharing/send-entry-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import type { Contact } from '@/hooks/messages/use-contact';
import { useMessageDraft } from '@/hooks/messages/use-message-draft';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServices } from '@/hooks/use-app';
import { sendTextMessage } from '@/services/message/message-service';

import { useComposer } from './use-composer';

interface MessageComposerProps {
	readonly contact: Contact;
}

export function MessageComposer({ contact }: MessageComposerProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const [isAttaching, setIsAttaching] = useState(false);
	const storedDraft = useMessageDraft(contact);
	const { inputProps, errorMessage, canSend, sendDraft } = useComposer(
		'message',
		(text) => sendTextMessage(services, contact, text),
		storedDraft,
	);
	useAnnouncement(errorMessage);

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
					accessibilityLabel={t`Attach an entry`}
					onPress={() => setIsAttaching(true)}
				/>
				<View className="mr-2 min-h-11 flex-1 justify-center rounded-[22px] bg-surface shadow-surface">
					<TextInput
						{...inputProps}
						aria-label={t`Message`}
						placeholder={t`Message`}

						className="max-h-32 px-4 py-3 font-normal"
					/>
				</View>
				<IconButton
					variant="primary"
					icon={ArrowUp}
					accessibilityLabel={t`Send message`}
					isDisabled={!canSend}
					onPress={sendDraft}
				/>
			</View>
			<SendEntrySheet
				title={t`Attach an entry`}
				getRecipient={() => ({ destination: contact.person, name: contact.name })}
				isOpen={isAttaching}
				onClose={() => setIsAttaching(false)}
			/>
		</View>
	);
}
