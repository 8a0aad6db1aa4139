import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { Avatar } from '@/components/messages/avatar';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import {
	isOpenLink,
	MAX_PARTNER_COUNT,
	type PartnerLink,
} from '@/domain/shared-topic/partner-link';
import type { Topic } from '@/domain/topic';
import { getPartnerHref } from '@/hooks/shared-topic/link-hrefs';
import { useTopicLinks } from '@/hooks/shared-topic/use-topic-links';

import { InviteeSection } from './invitee-section';
import { LinkScreen } from './link-screen';
import { useLinkStatusText } from './link-status';
import { PARTNER_LIMIT_NOTICE } from './link-text';

function PartnerRow({ link }: { readonly link: PartnerLink }): ReactNode {
	return (
		<ListRow
			leading={<Avatar name={link.name} colorKey={link.person.publicKey} />}
			title={link.name}
			description={useLinkStatusText(link)}
			onPress={() => router.push(getPartnerHref(link.id))}
		/>
	);
}

export function PartnersScreen({ topic }: { readonly topic: Topic }): ReactNode {
	const { t } = useLingui();
	const links = useTopicLinks(topic.id);
	const openLinks = links.filter(isOpenLink);
	return (
		<LinkScreen
			topic={topic}
			title={t({
				message: 'Keep together',
				comment: 'Title: several people write one topic, as in keeping a log',
			})}
			description={t`One log on more than one phone. You each choose what goes, and nothing does until you both agree.`}
		>
			{links.length > 0 && (
				<Section
					title={t`People`}
					footnote={
						openLinks.length > 1
							? t`Entries are never passed on. To see each other’s, they invite each other.`
							: undefined
					}
				>
					<ListGroup>
						{links.map((link) => (
							<PartnerRow key={link.id} link={link} />
						))}
					</ListGroup>
				</Section>
			)}
			{openLinks.length < MAX_PARTNER_COUNT ? (
				<InviteeSection
					topicId={topic.id}
					linkedKeys={openLinks.map(({ person }) => person.publicKey)}
				/>
			) : (
				<Notice icon={Info}>{t(PARTNER_LIMIT_NOTICE)}</Notice>
			)}
		</LinkScreen>
	);
}
