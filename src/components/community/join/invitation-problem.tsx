import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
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

const ERROR_MESSAGES: Readonly<Record<InvitationErrorCode, MessageDescriptor>> = {
	malformed: msg`That isn’t a Tare invitation. Check that you have the whole link.`,
	expired: msg`This invitation has expired. Ask the organiser for a new one.`,
	'insecure-origin': msg`This service has no secure connection, so Tare won’t use it. Tell its organiser.`,
};

interface InvitationProblemProps {
	readonly reading: InvitationReading;
}

/** Says why an invitation has no preview. */
export function InvitationProblem({ reading }: InvitationProblemProps): ReactNode {
	const { t } = useLingui();
	const alreadyJoinedText = t`You’ve already joined`;
	useAnnouncement(reading.status === 'already-joined' ? alreadyJoinedText : undefined);

	if (reading.status === 'valid') return null;
	if (reading.status !== 'already-joined') {
		return (
			<Notice icon={CircleAlert} isError>
				{t(ERROR_MESSAGES[reading.status])}
			</Notice>
		);
	}
	return (
		<View role="alert">
			<ListGroup>
				<ListRow
					icon={CircleCheck}
					title={alreadyJoinedText}
					description={reading.community.name}
					onPress={() => openCommunity(reading.community.id)}
				/>
			</ListGroup>
		</View>
	);
}
