import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { TermsScreen } from '@/components/shared-topic/terms-screen';
import { isOpenLink } from '@/domain/shared-topic/partner-link';
import { useJournal } from '@/hooks/use-journal';

export default function TermsRoute(): ReactNode {
	const { t } = useLingui();
	const { linkId } = useLocalSearchParams<{ linkId: string }>();
	const link = useJournal((state) => state.partnerLinks.get(linkId));
	const topic = useJournal((state) => state.topics.get(link?.topicId ?? ''));

	if (!link || !topic || !isOpenLink(link)) {
		return (
			<NotFoundScreen
				title={t`No longer kept together`}
				description={t`Nothing more is sent.`}
			/>
		);
	}
	return <TermsScreen topic={topic} link={link} />;
}
