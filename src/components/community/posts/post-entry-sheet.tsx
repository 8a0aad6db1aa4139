import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SendEntrySheet } from '@/components/sharing/send-entry-sheet';
import type { SheetControlProps } from '@/components/ui/sheet';
import type { Community } from '@/domain/community/community';
import { useTopicLinkState } from '@/hooks/community/use-joined-topics';
import { createCommunityOption } from '@/hooks/sharing/use-recipient-options';

interface PostEntrySheetProps extends SheetControlProps {
	readonly community: Community;
	/** The local topics that are linked to one of the community's. */
	readonly topicIds: readonly string[];
}

export function PostEntrySheet({ community, ...sheetProps }: PostEntrySheetProps): ReactNode {
	const { t } = useLingui();
	const linkState = useTopicLinkState();

	function openNewEntry(topicId: string): void {
		sheetProps.onClose();
		router.push({ pathname: '/entry/new', params: { topicId, postTo: community.id } });
	}

	return (
		<SendEntrySheet
			{...sheetProps}
			title={t`Post an entry`}
			getRecipient={(topic) => createCommunityOption(linkState, community, topic)}
			onCreate={openNewEntry}
		/>
	);
}
