import type { Href } from 'expo-router';

import { getDestinationKey, type Person } from '@/domain/sharing/destination';

export function getPartnersHref(topicId: string): Href {
	return { pathname: '/together', params: { topicId } };
}

export function getInviteHref(topicId: string, person: Person): Href {
	return {
		pathname: '/together/invite',
		params: { topicId, personKey: getDestinationKey(person) },
	};
}

export function getInvitationHref(invitationId: string): Href {
	return { pathname: '/together/invitation', params: { invitationId } };
}

export function getPartnerHref(linkId: string): Href {
	return { pathname: '/together/partner', params: { linkId } };
}

export function getTermsHref(linkId: string): Href {
	return { pathname: '/together/terms', params: { linkId } };
}
