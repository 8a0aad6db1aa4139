import type { Href } from 'expo-router';

export type CommunitySection = 'posts' | 'topics' | 'compare' | 'requests';

// Ids contain the community's origin, so they are query parameters, not path segments.

export function getCommunityHref(communityId: string, section?: CommunitySection): Href {
	return { pathname: '/community', params: { communityId, section: section ?? 'posts' } };
}

export function getMembersHref(communityId: string): Href {
	return { pathname: '/community/members', params: { communityId } };
}

export function getMemberHref(memberId: string): Href {
	return { pathname: '/community/member', params: { memberId } };
}

export function getRequestHref(requestId: string): Href {
	return { pathname: '/community/request', params: { requestId } };
}

export function getOwnPostHref(postId: string): Href {
	return { pathname: '/community/post', params: { postId } };
}
