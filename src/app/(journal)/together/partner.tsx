import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { navigateBack } from '@/components/layout/navigate-back';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { PartnerScreen } from '@/components/shared-topic/partner-screen';
import type { PartnerLink } from '@/domain/shared-topic/partner-link';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useJournal } from '@/hooks/use-journal';
import { endLink } from '@/services/shared-topic/link-service';

export default function PartnerRoute(): ReactNode {
	const { t } = useLingui();
	const { linkId } = useLocalSearchParams<{ linkId: string }>();
	const services = useServices();
	// A cancelled invitation has no row, and stays on screen while the screen animates out.
	const [endedLink, setEndedLink] = useState<PartnerLink>();
	const link = useJournal((state) => state.partnerLinks.get(linkId)) ?? endedLink;
	const topic = useJournal((state) => state.topics.get(link?.topicId ?? ''));

	const endAction = useAsyncAction(
		async (isCounted: boolean) => {
			setEndedLink(link);
			await endLink(services, linkId, isCounted);
			navigateBack();
		},
		t`Couldn’t stop`,
	);

	if (!link || !topic) return <NotFoundScreen title={t`Topic not found`} />;
	return <PartnerScreen topic={topic} link={link} onEnd={endAction.run} />;
}
