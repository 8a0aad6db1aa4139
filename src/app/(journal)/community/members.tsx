import type { ReactNode } from 'react';

import { CommunityRoute } from '@/components/community/community-route';
import { MemberList } from '@/components/community/members/member-list';

export default function MembersScreen(): ReactNode {
	return <CommunityRoute>{(community) => <MemberList community={community} />}</CommunityRoute>;
}
