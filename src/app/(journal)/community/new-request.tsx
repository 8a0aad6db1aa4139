import type { ReactNode } from 'react';

import { CommunityRoute } from '@/components/community/community-route';
import { RequestForm } from '@/components/community/requests/request-form';

export default function NewRequestScreen(): ReactNode {
	return <CommunityRoute>{(community) => <RequestForm community={community} />}</CommunityRoute>;
}
