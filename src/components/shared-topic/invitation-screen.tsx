import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { Avatar } from '@/components/messages/avatar';
import { TopicIcon } from '@/components/topic/topic-icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { isSameName } from '@/domain/community/field-mapping';
import { createTopicFromOffer } from '@/domain/shared-topic/offered-topic';
import type { TopicInvitation } from '@/domain/shared-topic/partner-link';
import { createTranslatedTemplates } from '@/domain/templates/translate-template';
import { useAdapters } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';
import { useActiveTopics } from '@/hooks/use-topics';

import { AcceptanceForm } from './acceptance-form';
import { describeSharedFields, describeSharedParts } from './link-text';

function OfferRow({ invitation }: { readonly invitation: TopicInvitation }): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { person, name, offer } = invitation;
	const isReceiving = offer.direction !== 'receive';
	return (
		<ListRow
			leading={<Avatar name={name} colorKey={person.publicKey} />}
			title={
				isReceiving ? t`You get ${name}’s entries` : t`${name} asks to follow your entries`
			}
			description={
				isReceiving
					? `${describeSharedFields(formatter, offer.topic.fields)}\n${t(describeSharedParts(offer))}`
					: t`They send none of theirs.`
			}
		/>
	);
}

interface InvitationScreenProps {
	readonly invitation: TopicInvitation;
	/** Called before the invitation is removed. */
	readonly onAnswer: () => void;
}

export function InvitationScreen({ invitation, onAnswer }: InvitationScreenProps): ReactNode {
	const { t } = useLingui();
	const offeredTopic = invitation.offer.topic;
	const { cryptography } = useAdapters();
	const formatter = useFormatter();
	const topics = useActiveTopics();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const [newTopic] = useState(() =>
		createTopicFromOffer(
			offeredTopic,
			createTranslatedTemplates(formatter),
			cryptography.createUuid,
		),
	);
	const [topicId, setTopicId] = useState(
		topics.find(({ name }) => isSameName(name, offeredTopic.name))?.id,
	);
	const savedTopic = topics.find(({ id }) => id === topicId);
	const newTopicOption = { value: undefined, title: t`A new topic`, icon: Plus };
	const topicOptions = topics.map((topic) => ({
		value: topic.id,
		title: topic.name,
		leading: <TopicIcon topic={topic} />,
	}));

	return (
		<>
			{/* No choice that was made for one topic may carry over to another. */}
			<AcceptanceForm
				key={savedTopic?.id}
				invitation={invitation}
				topic={savedTopic ?? newTopic}
				topicId={savedTopic?.id}
				onAnswer={onAnswer}
			>
				<ListGroup>
					<OfferRow invitation={invitation} />
					<ListRow
						title={t`Keep it in`}
						valueText={savedTopic?.name ?? newTopicOption.title}
						onPress={() => setIsSheetOpen(true)}
					/>
				</ListGroup>
			</AcceptanceForm>
			<OptionSheet
				title={t`Keep it in`}
				options={[newTopicOption, ...topicOptions]}
				selectedValue={savedTopic?.id}
				onSelect={setTopicId}
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
			/>
		</>
	);
}
