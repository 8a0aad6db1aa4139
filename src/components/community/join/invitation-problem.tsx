import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { InvitationReading } from '@/services/community/read-invitation';
import type { InvitationErrorCode } from '@tare/protocol/community/invitation';

import { openCommunity } from './open-community';

const ERROR_MESSAGES: Readonly<Record<InvitationErrorCode, string>> = {
	malformed: 'That isn’t a Tare invitation. Check that you have the whole link.',
	expired: 'This invitation has expired. Ask the organiser for a new one.',
	'insecure-origin':
		'This service has no secure connection, so Tare won’t use it. Tell its organiser.',
};

const ALREADY_JOINED_TEXT = 'You’ve already joined';

interface InvitationProblemProps {
	readonly reading: InvitationReading;
}

/** Says why an invitation has no preview. */
export function InvitationProblem({ reading }: InvitationProblemProps): ReactNode {
	useAnnouncement(reading.status === 'already-joined' ? ALREADY_JOINED_TEXT : undefined);

	if (reading.status === 'valid') return null;
	if (reading.status !== 'already-joined') {
		return (
			<Notice icon={CircleAlert} isError>
				{ERROR_MESSAGES[reading.status]}
			</Notice>
		);
	}
	return (
		<View role="alert">
			<ListGroup>
				<ListRow
					icon={CircleCheck}
					title={ALREADY_JOINED_TEXT}
					description={reading.community.name}
					onPress={() => openCommunity(reading.community.id)}
				/>
			</ListGroup>
		</View>
	);
}
