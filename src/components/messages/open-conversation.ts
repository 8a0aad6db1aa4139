import { router } from 'expo-router';

import type { Person } from '@/domain/sharing/destination';

/** Opens the conversation with `person`, which need not have any messages yet. */
export function openConversation(person: Person): void {
	const { publicKey } = person;
	const params =
		person.kind === 'member' ? { publicKey, communityId: person.communityId } : { publicKey };
	router.push({ pathname: '/conversation', params });
}
