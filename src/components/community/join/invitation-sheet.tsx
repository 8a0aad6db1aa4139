import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CallErrorNotice } from '@/components/community/call-error-notice';
import { CommunityFacts } from '@/components/community/community-facts';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import type { JoinFlow } from '@/hooks/community/use-join-flow';
import type { Invitation } from '@tare/protocol/community/invitation';

interface InvitationSheetProps {
	readonly invitation: Invitation;
	readonly flow: JoinFlow;
}

export function InvitationSheet({ invitation, flow }: InvitationSheetProps): ReactNode {
	return (
		<Sheet title={invitation.name} isOpen={flow.isPreviewOpen} onClose={flow.cancelPreview}>
			<CommunityFacts origin={invitation.origin} details={invitation}>
				{flow.hasChangedDetails ? (
					<View role="alert">
						<ListRow
							icon={RefreshCw}
							isDestructive
							title="These details have changed"
							description="They differ from the invitation. Your name hasn’t been sent."
						/>
					</View>
				) : (
					<ListRow
						icon={Unplug}
						title="Not connected yet"
						description="These details come from the invitation."
					/>
				)}
			</CommunityFacts>
			<CallErrorNotice error={flow.joinError} />
			<View className="gap-1">
				<Button
					label="Use this service"
					isPending={flow.isJoining}
					onPress={() => flow.confirmInvitation(invitation)}
				/>
				<Button variant="ghost" label="Cancel" onPress={flow.cancelPreview} />
			</View>
		</Sheet>
	);
}
