import { useLingui } from '@lingui/react/macro';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';

import { CallErrorNotice } from '@/components/community/call-error-notice';
import { CommunityFacts } from '@/components/community/community-facts';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import type { JoinFlow } from '@/hooks/community/use-join-flow';
import type { Invitation } from '@tare/protocol/community/invitation';

interface InvitationSheetProps {
	readonly invitation: Invitation;
	readonly flow: JoinFlow;
}

export function InvitationSheet({ invitation, flow }: InvitationSheetProps): ReactNode {
	const { t } = useLingui();
	return (
		<Sheet title={invitation.name} isOpen={flow.isPreviewOpen} onClose={flow.cancelPreview}>
			<CommunityFacts origin={invitation.origin} details={invitation}>
				{!flow.hasChangedDetails && (
					<ListRow
						icon={Unplug}
						title={t`Not connected yet`}
						description={t`These details come from the invitation.`}
					/>
				)}
			</CommunityFacts>
			<SheetFooter>
				{flow.hasChangedDetails && (
					<Notice
						icon={RefreshCw}
						isError
					>{t`These details have changed since the invitation. Your name hasn’t been sent.`}</Notice>
				)}
				<CallErrorNotice error={flow.joinError} />

				<Button
					label={t`Use this service`}
					isPending={flow.isJoining}
					onPress={() => flow.confirmInvitation(invitation)}
				/>
				<Button variant="ghost" label={t`Cancel`} onPress={flow.cancelPreview} />
			</SheetFooter>
		</Sheet>
	);
}
