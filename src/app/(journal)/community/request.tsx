import type { ReactNode } from 'react';

import { OwnRequest } from '@/components/community/requests/own-request';
import { ReceivedRequest } from '@/components/community/requests/received-request';
import { RequestRoute } from '@/components/community/requests/request-route';

export default function DataRequestScreen(): ReactNode {
	return (
		<RequestRoute>
			{(details) =>
				details.isOwn ? (
					<OwnRequest details={details} />
				) : (
					<ReceivedRequest details={details} />
				)
			}
		</RequestRoute>
	);
}
