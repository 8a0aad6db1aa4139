import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { PromptCard } from '@/components/ui/prompt-card';
import { isOpenLink, type PartnerLink } from '@/domain/shared-topic/partner-link';
import { useTopicLinks, useUnsentLinkItem } from '@/hooks/shared-topic/use-topic-links';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { endLink } from '@/services/shared-topic/link-service';

import { LinkStatus } from './link-status';

interface LinkProps {
	readonly link: PartnerLink;
}

function EndedLinkCard({ link: { id, name, lastContactAt } }: LinkProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const answerAction = useAsyncAction(
		(isCounted: boolean) => endLink(services, id, isCounted),
		t`Couldn’t save your answer`,
	);
	if (lastContactAt === undefined) {
		return (
			<PromptCard
				icon={Unlink}
				title={t`${name} didn’t join`}
				description={t`None of your entries were sent.`}
			>
				<Button
					isCompact
					variant="secondary"
					label={t`OK`}
					onPress={() => answerAction.run(true)}
				/>
			</PromptCard>
		);
	}
	return (
		<PromptCard
			icon={Unlink}
			title={t`No longer kept with ${name}`}
			description={t`Nothing more is sent, and copies remain on both phones. Should their entries keep counting here?`}
		>
			<Button
				isCompact
				variant="secondary"
				label={t`Don’t count`}
				onPress={() => answerAction.run(false)}
			/>
			<Button isCompact label={t`Keep counting`} onPress={() => answerAction.run(true)} />
		</PromptCard>
	);
}

function OpenLinkNotice({ link }: LinkProps): ReactNode {
	const { t } = useLingui();
	const { name } = link;
	const hasFailure = useUnsentLinkItem(link.id)?.failure !== undefined;
	return (
		<>
			<LinkStatus link={link} />
			{hasFailure && link.state === 'active' && (
				<Notice isError icon={CircleAlert}>{t`Not everything was sent to ${name}.`}</Notice>
			)}
		</>
	);
}

/** Says, beside a topic's figures, when each partner was last in touch. */
export function TopicLinkNotices({ topicId }: { readonly topicId: string }): ReactNode {
	const links = useTopicLinks(topicId).filter((link) => isOpenLink(link) || link.needsAnswer);
	if (links.length === 0) return null;
	return (
		<View className="gap-2">
			{links.map((link) =>
				isOpenLink(link) ? (
					<OpenLinkNotice key={link.id} link={link} />
				) : (
					<EndedLinkCard key={link.id} link={link} />
				),
			)}
		</View>
	);
}
