import { useLingui } from '@lingui/react/macro';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';

import { openConversation } from '@/components/messages/open-conversation';
import { SendEntrySheet } from '@/components/sharing/send-entry-sheet';
import { MenuSheet } from '@/components/ui/menu-sheet';
import type { SheetControlProps } from '@/components/ui/sheet';
import type { Peer } from '@/domain/peer';
import type { Person } from '@/domain/sharing/destination';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useShowDialog } from '@/hooks/use-show-dialog';
import { unpairPeer } from '@/services/nearby/peer-service';

interface PeerMenuProps extends SheetControlProps {
	readonly peer: Peer;
	readonly description: string;
}

export function PeerMenu({ peer, ...sheetProps }: PeerMenuProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const showDialog = useShowDialog();
	const [isSharing, setIsSharing] = useState(false);
	const { displayName } = peer;
	const person: Person = { kind: 'peer', publicKey: peer.id };

	const unpairAction = useAsyncAction(
		async () => {
			const isConfirmed = await showDialog({
				title: t`Unpair from ${displayName}?`,
				description: t`Sharing stops, also in topics kept together, and anything waiting to send is cancelled. You both keep the messages and entries you already have.`,
				confirmLabel: t`Unpair`,
				isDestructive: true,
			});
			if (isConfirmed) await unpairPeer(services, peer.id);
		},
		t`Couldn’t unpair`,
	);

	return (
		<>
			<MenuSheet
				{...sheetProps}
				title={displayName}
				items={[
					{
						title: t`Send a message`,
						icon: MessageCircle,
						onPress: () => openConversation(person),
					},
					{ title: t`Share an entry`, icon: Send, onPress: () => setIsSharing(true) },
					{
						title: t`Unpair`,
						icon: Unlink,
						isDestructive: true,
						onPress: unpairAction.run,
					},
				]}
			/>
			<SendEntrySheet
				title={t`Share an entry`}
				getRecipient={() => ({ destination: person, name: displayName })}
				onSent={() => openConversation(person)}
				isOpen={isSharing}
				onClose={() => setIsSharing(false)}
			/>
		</>
	);
}
