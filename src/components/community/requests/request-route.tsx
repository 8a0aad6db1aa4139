import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { type RequestDetails, useDataRequest } from '@/hooks/community/use-data-requests';

interface RequestRouteProps {
	readonly children: (details: RequestDetails) => ReactNode;
}

/** Renders `children` for the route's `requestId` parameter, after the full load. */
export function RequestRoute({ children }: RequestRouteProps): ReactNode {
	const details = useDataRequest(useLocalSearchParams<{ requestId?: string }>().requestId);
	if (!details)
		return <NotFoundScreen title="Request not found" description="It may have been removed." />;
	return children(details);
}
