import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/components/layout/navigate-back';
import { TopBar } from '@/components/layout/top-bar';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import { Text } from '@/components/ui/text';
import { getDestinationKey } from '@/domain/sharing/destination';
import type { Contact } from '@/hooks/messages/use-contact';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirmOwner } from '@/hooks/use-confirm-owner';
import { deleteConversation } from '@/services/message/message-service';

interface ConversationHeaderProps {
	readonly contact: Contact;
}

export function ConversationHeader({ contact }: ConversationHeaderProps): ReactNode {
	const { person, name, communityName = 'Community', detailsHref } = contact;
	const services = useServices();
	const confirmOwner = useConfirmOwner();
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const deleteAction = useAsyncAction(async () => {
		const isConfirmed = await confirmOwner({
			title: 'Delete this conversation?',
			description: `Its messages are erased from this phone, and unsent ones are cancelled. Entries stay in your Feed, and ${name} keeps their own copy.`,
			confirmLabel: 'Delete',
			isDestructive: true,
		});
		if (!isConfirmed) return;
		await deleteConversation(services, getDestinationKey(person));
		navigateBack();
	}, 'Couldn’t delete the conversation');

	const deleteItem: MenuItem = {
		title: 'Delete conversation',
		icon: Trash,
		isDestructive: true,
		onPress: deleteAction.run,
	};
	const memberItems: MenuItem[] = detailsHref
		? [
				{
					title: 'Safety number and blocking',
					icon: ShieldCheck,
					onPress: () => router.push(detailsHref),
				},
			]
		: [];

	return (
		<>
			<TopBar
				trailing={
					<IconButton
						icon={EllipsisVertical}
						accessibilityLabel="Conversation options"
						onPress={() => setIsMenuOpen(true)}
					/>
				}
			>
				<Text role="heading" variant="label" numberOfLines={1}>
					{name}
				</Text>
				<View className="max-w-full flex-row items-center gap-1">
					<Icon icon={Lock} size={12} tone="muted" />
					<Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
						{`${person.kind === 'peer' ? 'Nearby' : communityName} · encrypted`}
					</Text>
				</View>
			</TopBar>
			<MenuSheet
				title={name}
				items={[...memberItems, deleteItem]}
				isOpen={isMenuOpen}
				onClose={() => setIsMenuOpen(false)}
			/>
		</>
	);
}
