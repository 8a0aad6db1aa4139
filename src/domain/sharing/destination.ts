/** Someone the user can hold a conversation with. */
export type Person =
	| { readonly kind: 'peer'; readonly publicKey: string }
	| { readonly kind: 'member'; readonly communityId: string; readonly publicKey: string };

export type Destination =
	| Person
	| { readonly kind: 'community'; readonly communityId: string }
	| {
			readonly kind: 'requester';
			readonly communityId: string;
			readonly publicKey: string;
			readonly requestId: string;
	  };

/** Returns a string that is equal for equal destinations. */
export function getDestinationKey(destination: Destination): string {
	switch (destination.kind) {
		case 'peer':
			return `peer:${destination.publicKey}`;
		case 'member':
			return `member:${destination.publicKey}:${destination.communityId}`;
		case 'community':
			return `community:${destination.communityId}`;
		case 'requester':
			return `requester:${destination.publicKey}:${destination.requestId}:${destination.communityId}`;
	}
}

/** The inverse of `getDestinationKey` for a person. */
export function parsePersonKey(personKey: string): Person {
	const [kind, publicKey = '', ...originParts] = personKey.split(':');
	return kind === 'peer'
		? { kind, publicKey }
		: { kind: 'member', publicKey, communityId: originParts.join(':') };
}

export function isSameDestination(left: Destination, right: Destination): boolean {
	return getDestinationKey(left) === getDestinationKey(right);
}

export function isPerson(destination: Destination): destination is Person {
	return destination.kind === 'peer' || destination.kind === 'member';
}
