import type { ReactNode } from 'react';

import { RequestDetail } from '@/components/community/requests/request-detail';
import { RequestRoute } from '@/components/community/requests/request-route';

export default function DataRequestScreen(): ReactNode {
	return <RequestRoute>{(details) => <RequestDetail details={details} />}</RequestRoute>;
}
