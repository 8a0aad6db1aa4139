import { listCommunityRows } from '@/domain/community/community';
import {
	type DataRequest,
	getExpiryTime,
	getRequestState,
	type RequestState,
} from '@/domain/community/data-request';
import { DAY_MS } from '@/domain/time';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useJournal } from '@/hooks/use-journal';
import { findRequestSubject, type RequestSubject } from '@/services/community/request-service';

import { useUnblockedFilter } from './use-community-posts';
import { useMemberNameLookup, useOwnKey } from './use-member-details';

/** How long another member's request stays listed after it has expired. */
const EXPIRED_REQUEST_RETENTION_MS = 14 * DAY_MS;

export interface RequestDetails extends RequestSubject {
	readonly request: DataRequest;
	readonly state: RequestState;
	readonly authorName: string;
	readonly isOwn: boolean;
	/** The number of members who answered a request of the user's own. */
	readonly answerCount: number;
}

/** Returns a community's data requests: the open ones first, and newest first within each part. */
export function useDataRequests(communityId: string): readonly RequestDetails[] {
	const requests = useJournal((state) => state.dataRequests);
	const responses = useJournal((state) => state.requestResponses);
	const communityTopics = useJournal((state) => state.communityTopics);
	const answers = listCommunityRows(useJournal((state) => state.dataAnswers), communityId);
	const getMemberName = useMemberNameLookup(communityId);
	const isUnblocked = useUnblockedFilter(communityId);
	const ownKey = useOwnKey();
	const currentTime = useCurrentTime();

	return listCommunityRows(requests, communityId)
		.filter(isUnblocked)
		.flatMap((request) => {
			const subject = findRequestSubject({ communityTopics }, request);
			const isOwn = request.authorKey === ownKey;
			const isStale = currentTime > getExpiryTime(request) + EXPIRED_REQUEST_RETENTION_MS;
			if (!subject || (isStale && !isOwn && !responses.get(request.id)?.answer)) return [];
			return {
				...subject,
				request,
				state: getRequestState(request, responses.get(request.id), currentTime),
				authorName: getMemberName(request.authorKey),
				isOwn,
				answerCount: answers.filter(({ requestId }) => requestId === request.recordId).length,
			};
		})
		.sort(
			(left, right) =>
				Number(right.state === 'open') - Number(left.state === 'open') ||
				right.request.createdAt - left.request.createdAt,
		);
}

export function useDataRequest(requestId = ''): RequestDetails | undefined {
	const communityId = useJournal((state) =>
		state.isFullyLoaded ? state.dataRequests.get(requestId)?.communityId : undefined,
	);
	return useDataRequests(communityId ?? '').find(({ request }) => request.id === requestId);
}
