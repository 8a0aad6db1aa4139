import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';

import { navigateBack } from '@/components/layout/navigate-back';
import { ListRow } from '@/components/ui/list-row';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import type { Community } from '@/domain/community/community';
import { useConnectionStatus } from '@/hooks/community/use-community';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useBanner } from '@/hooks/use-banner';
import { useShowDialog } from '@/hooks/use-show-dialog';
import { leaveCommunity } from '@/services/community/membership-service';

import { CommunityFacts } from './community-facts';

interface CommunityMenuProps extends SheetControlProps {
	readonly community: Community;
}

export function CommunityMenu({ community, ...sheetProps }: CommunityMenuProps): ReactNode {
	const { t } = useLingui();
	const { name: communityName } = community;
	const services = useServices();
	const showDialog = useShowDialog();
	const showBanner = useBanner();
	const { state } = useConnectionStatus(community.id);
	const isOffline = state === 'unreachable' || state === 'connecting';
	const [isAboutOpen, setIsAboutOpen] = useState(false);
	const leaveDescription = t`Its posts, requests and answers leave this phone, and anything waiting to send is cancelled. Copies you already sent remain with the community. You’ll need an invitation to come back.`;
	const delayedLeaveNote = t`Its service can’t be reached now. Tare keeps trying to tell it that you left, and sends it nothing else.`;

	const leaveAction = useAsyncAction(
		async () => {
			const isConfirmed = await showDialog({
				title: t`Leave this community?`,
				description: isOffline
					? `${leaveDescription}\n\n${delayedLeaveNote}`
					: leaveDescription,
				confirmLabel: t`Leave`,
				isDestructive: true,
			});
			if (!isConfirmed) return;
			navigateBack();
			const isServiceNotified = await leaveCommunity(services, community.id);

			showBanner({
				title: t`You left ${communityName}`,
				description: isServiceNotified ? undefined : delayedLeaveNote,
			});
		},
		t`Couldn’t leave the community`,
	);

	return (
		<>
			<MenuSheet
				{...sheetProps}
				title={communityName}
				items={[
					{
						title: t`About this service`,
						icon: Info,
						onPress: () => setIsAboutOpen(true),
					},
					{
						title: t`Leave community`,
						icon: LogOut,
						isDestructive: true,
						onPress: leaveAction.run,
					},
				]}
			/>
			<Sheet title={communityName} isOpen={isAboutOpen} onClose={() => setIsAboutOpen(false)}>
				<CommunityFacts origin={community.id} details={community}>
					<ListRow
						icon={ShieldCheck}
						title={t`Messages and answers are private`}
						description={t`The service sees who wrote to whom, never what.`}
					/>
				</CommunityFacts>
			</Sheet>
		</>
	);
}
