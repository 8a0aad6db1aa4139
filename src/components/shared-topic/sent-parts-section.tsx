import { router } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/section';
import { joinNames } from '@/components/sharing/sharing-text';
import { UnsentStatus } from '@/components/sharing/unsent-status';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { listUnsharedFields } from '@/domain/shared-topic/link-terms';
import type { PartnerLink } from '@/domain/shared-topic/partner-link';
import type { Topic } from '@/domain/topic';
import { getTermsHref } from '@/hooks/shared-topic/link-hrefs';
import { useUnsentLinkItem } from '@/hooks/shared-topic/use-topic-links';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { retryLinkSends } from '@/services/shared-topic/link-service';

import { describeSharedFields, describeSharedParts } from './link-text';

interface SentPartsSectionProps {
	readonly topic: Topic;
	readonly link: PartnerLink;
}

/** What the partner gets from the user, and the state of whatever is unsent. */
export function SentPartsSection({
	topic,
	link: { id, name, terms },
}: SentPartsSectionProps): ReactNode {
	const services = useServices();
	const unsentItem = useUnsentLinkItem(id);
	const retryAction = useAsyncAction(
		() => retryLinkSends(services, id),
		'Couldn’t send it again',
	);
	const isSending = terms.direction !== 'receive';
	const sharedFields = topic.fields.filter((field) => terms.fieldIds.includes(field.id));
	const unsharedNames = listUnsharedFields(topic, terms).map((field) => field.name);
	const footnote =
		isSending && unsharedNames.length > 0
			? `${name} doesn’t get ${joinNames(unsharedNames)}.`
			: undefined;

	return (
		<Section title="What you send" footnote={footnote}>
			<ListGroup>
				{isSending ? (
					<ListRow
						title={describeSharedParts(terms)}
						description={describeSharedFields(sharedFields)}
						valueText="Change"
						onPress={() => router.push(getTermsHref(id))}
					/>
				) : (
					<ListRow title="No entries" description="You only follow theirs." />
				)}
				{unsentItem && (
					<View className="items-start gap-1 py-3">
						<UnsentStatus item={unsentItem} />
						{unsentItem.failure && (
							<Pill icon={RotateCw} label="Send again" onPress={retryAction.run} />
						)}
					</View>
				)}
			</ListGroup>
		</Section>
	);
}
