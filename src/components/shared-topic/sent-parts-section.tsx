import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/section';
import { UnsentStatus } from '@/components/sharing/unsent-status';
import { formatList } from '@/components/ui/common-text';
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
import { useFormatter } from '@/hooks/use-formatter';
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
	const { t } = useLingui();
	const formatter = useFormatter();
	const services = useServices();
	const unsentItem = useUnsentLinkItem(id);
	const retryAction = useAsyncAction(
		() => retryLinkSends(services, id),
		t`Couldn’t send it again`,
	);
	const isSending = terms.direction !== 'receive';
	const sharedFields = topic.fields.filter((field) => terms.fieldIds.includes(field.id));
	const unsharedNames = listUnsharedFields(topic, terms).map((field) => field.name);
	const fieldList = formatList(formatter, unsharedNames);
	const footnote =
		isSending && unsharedNames.length > 0 ? t`${name} doesn’t get ${fieldList}.` : undefined;

	return (
		<Section title={t`What you send`} footnote={footnote}>
			<ListGroup>
				{isSending ? (
					<ListRow
						title={t(describeSharedParts(terms))}
						description={describeSharedFields(formatter, sharedFields)}
						valueText={t({ message: 'Change', context: 'Verb: edit what is sent' })}
						onPress={() => router.push(getTermsHref(id))}
					/>
				) : (
					<ListRow title={t`No entries`} description={t`You only follow theirs.`} />
				)}
				{unsentItem && (
					<View className="items-start gap-1 py-3">
						<UnsentStatus item={unsentItem} />
						{unsentItem.failure && (
							<Pill icon={RotateCw} label={t`Send again`} onPress={retryAction.run} />
						)}
					</View>
				)}
			</ListGroup>
		</Section>
	);
}
