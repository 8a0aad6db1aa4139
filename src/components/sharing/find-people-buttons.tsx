import { useLingui } from '@lingui/react/macro';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';

interface FindPeopleButtonsProps {
	readonly onNavigate: (href: Href) => void;
}

/** The next steps for a user who has no peer and no community member to send to. */
export function FindPeopleButtons({ onNavigate }: FindPeopleButtonsProps): ReactNode {
	const { t } = useLingui();
	return (
		<>
			<Button
				isCompact
				label={t`Pair a phone`}
				onPress={() => onNavigate('/people?section=nearby')}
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
