import { listCommunityRows } from '@/domain/community/community';
import {
	type DataAnswer,
	type DataRequest,
	getRequestState,
	isRequestExpired,
	type RequestState,
} from '@/domain/community/data-request';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useJournal } from '@/hooks/use-journal';
import { findRequestSubject, type RequestSubject } from '@/services/community/request-service';

import { useUnblockedFilter } from './use-community-posts';
import { useMemberNameLookup, useOwnKey } from './use-member-details';

export interface RequestDetails extends RequestSubject {
	readonly request: DataRequest;
	readonly state: RequestState;
	readonly authorName: string;
	readonly isOwn: boolean;
	readonly isExpired: boolean;
	/** A declined request can still be answered until it expires. */
	readonly isAnswerable: boolean;
	/** One per member who answered a request of the user's own. */
	readonly answers: readonly DataAnswer[];
}

/** Returns a community's data requests: the open ones first, and newest first within each part. */
export function useDataRequests(communityId: string): readonly RequestDetails[] {
	const requests = useJournal((state) => state.dataRequests);
	const responses = useJournal((state) => state.requestResponses);
	const communityTopics = useJournal((state) => state.communityTopics);
	const answers = listCommunityRows(
		useJournal((state) => state.dataAnswers),
		communityId,
	);
	const getMemberName = useMemberNameLookup(communityId);
	const isUnblocked = useUnblockedFilter(communityId);
	const ownKey = useOwnKey();
	const currentTime = useCurrentTime();

	return listCommunityRows(requests, communityId)
		.filter(isUnblocked)
		.flatMap((request) => {
			const subject = findRequestSubject({ communityTopics }, request);
			const isOwn = request.authorKey === ownKey;
			const isAnswered = responses.get(request.id)?.answer !== undefined;
			const isExpired = isRequestExpired(request, currentTime);
			if (!subject) return [];
			return {
				...subject,
				request,
				state: getRequestState(request, responses.get(request.id), currentTime),
				authorName: getMemberName(request.authorKey),
				isOwn,
				isExpired,
				isAnswerable: !isOwn && !isAnswered && !isExpired,
				answers: answers.filter(({ requestId }) => requestId === request.recordId),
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
