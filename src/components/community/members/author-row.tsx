import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/messages/avatar';
import { ListRow } from '@/components/ui/list-row';
import { getRowId } from '@/domain/community/community';
import { getMemberHref } from '@/hooks/community/community-hrefs';
import { useCommunity } from '@/hooks/community/use-community';
import { useMemberNameLookup } from '@/hooks/community/use-member-details';

interface AuthorRowProps {
	readonly record: { readonly communityId: string; readonly authorKey: string };
}

/** Leads from a post or a request to its author, whom the user can then message or block. */
export function AuthorRow({ record: { communityId, authorKey } }: AuthorRowProps): ReactNode {
	const name = useMemberNameLookup(communityId)(authorKey);
	const community = useCommunity(communityId);
	return (
		<ListRow
			leading={<Avatar name={name} colorKey={authorKey} />}
			title={name}
			description={community?.name}
			onPress={() => router.push(getMemberHref(getRowId(communityId, authorKey)))}
		/>
	);
}
