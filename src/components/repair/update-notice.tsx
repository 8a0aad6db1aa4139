import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { formatGrantNames } from '@/components/sharing/sharing-text';
import { Notice } from '@/components/ui/notice';
import { listDistinctGrants } from '@/domain/repair/list-recipients';
import type { Grant } from '@/domain/sharing/grant';
import { useFormatter } from '@/hooks/use-formatter';

interface UpdateNoticeProps {
	/** The grants under which a change is sent. A destination can have several. */
	readonly grants: readonly Grant[];
}

export function UpdateNotice({ grants }: UpdateNoticeProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	if (grants.length === 0) return <Notice icon={Lock}>{t`Nothing is sent to anyone.`}</Notice>;
	const recipientNames = formatGrantNames(formatter, listDistinctGrants(grants));
	return (
		<Notice icon={UsersRound}>
			{t`Updates go to ${recipientNames}, for the entries you shared with them.`}
		</Notice>
	);
}
