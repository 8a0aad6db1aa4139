import { useLingui } from '@lingui/react/macro';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';

interface FindPeopleButtonsProps {
	/** The topic to which a newly paired phone is then invited. */
	readonly invitationTopicId?: string;
	readonly onNavigate: (href: Href) => void;
}

/** The next steps for a user who has no peer and no community member to send to. */
export function FindPeopleButtons({
	invitationTopicId,
	onNavigate,
}: FindPeopleButtonsProps): ReactNode {
	const { t } = useLingui();
	return (
		<>
			<Button
				isCompact
				label={t`Pair a phone`}
				onPress={() =>
					onNavigate({
						pathname: '/people',
						params: { section: 'nearby', invitationTopicId },
					})
				}
			/>
			<Button
				isCompact
				variant="secondary"
				label={t`Join a community`}
				onPress={() => onNavigate('/join')}
			/>
		</>
	);
}
