import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MemberProfile } from '@/components/community/members/member-profile';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { useJournal } from '@/hooks/use-journal';

export default function MemberScreen(): ReactNode {
	const { t } = useLingui();
	const { memberId = '' } = useLocalSearchParams<{ memberId?: string }>();
	const member = useJournal((state) => state.communityMembers.get(memberId));
	if (!member)
		return (
			<NotFoundScreen
				title={t`Member not found`}
				description={t`You may have left their community.`}
			/>
		);
	return <MemberProfile member={member} />;
}
