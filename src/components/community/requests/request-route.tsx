import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { type RequestDetails, useDataRequest } from '@/hooks/community/use-data-requests';

interface RequestRouteProps {
	readonly children: (details: RequestDetails) => ReactNode;
}

/** Renders `children` for the route's `requestId` parameter, after the full load. */
export function RequestRoute({ children }: RequestRouteProps): ReactNode {
	const { t } = useLingui();
	const details = useDataRequest(useLocalSearchParams<{ requestId?: string }>().requestId);
	if (!details)
		return (
			<NotFoundScreen
				title={t`Request not found`}
				description={t`It may have been removed.`}
			/>
		);
	return children(details);
}
