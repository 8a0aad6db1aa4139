import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/components/layout/navigate-back';
import { TopBar } from '@/components/layout/top-bar';
import { IconButton } from '@/components/ui/icon-button';
import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import { getDestinationKey } from '@/domain/sharing/destination';
import type { Contact } from '@/hooks/messages/use-contact';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirmOwner } from '@/hooks/use-confirm-owner';
import { deleteConversation } from '@/services/message/message-service';

import { ConversationTitle } from './conversation-title';

interface ConversationHeaderProps {
	readonly contact: Contact;
}

export function ConversationHeader({ contact }: ConversationHeaderProps): ReactNode {
	const { t } = useLingui();
	const { person, name, detailsHref } = contact;
	const services = useServices();
	const confirmOwner = useConfirmOwner();
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const deleteAction = useAsyncAction(
		async () => {
			const isConfirmed = await confirmOwner({
				title: t`Delete this conversation?`,
				description: t`Its messages are erased from this phone, and unsent messages and entries are cancelled. Entries stay in your Feed. ${name} keeps what has arrived, and still gets your edits to it.`,
				confirmLabel: t`Delete`,
				isDestructive: true,
			});
			if (!isConfirmed) return;
			await deleteConversation(services, getDestinationKey(person));
			navigateBack();
		},
		t`Couldn’t delete the conversation`,
	);

	const deleteItem: MenuItem = {
		title: t`Delete conversation`,
		icon: Trash,
		isDestructive: true,
		onPress: deleteAction.run,
	};
	const memberItems: MenuItem[] = detailsHref
		? [
				{
					title: t`Safety number and blocking`,
					icon: ShieldCheck,
					onPress: () => router.push(detailsHref),
				},
			]
		: [];

	return (
		<View className="border-b border-separator">
			<TopBar
				trailing={
					<IconButton
						icon={EllipsisVertical}
						accessibilityLabel={t`Conversation options`}
						onPress={() => setIsMenuOpen(true)}
					/>
				}
			>
				<ConversationTitle contact={contact} />
			</TopBar>
			<MenuSheet
				title={name}
				items={[...memberItems, deleteItem]}
				isOpen={isMenuOpen}
				onClose={() => setIsMenuOpen(false)}
			/>
		</View>
	);
}
