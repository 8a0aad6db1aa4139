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

const NEW_TOPIC_OPTION = { value: undefined, title: 'A new topic', icon: Plus };

function OfferRow({ invitation }: { readonly invitation: TopicInvitation }): ReactNode {
	const { person, name, offer } = invitation;
	const isReceiving = offer.direction !== 'receive';
	return (
		<ListRow
			leading={<Avatar name={name} colorKey={person.publicKey} />}
			title={
				isReceiving ? `You get ${name}’s entries` : `${name} asks to follow your entries`
			}
			description={
				isReceiving
					? `${describeSharedFields(offer.topic.fields)}\n${describeSharedParts(offer)}`
					: 'They send none of theirs.'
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
						title="Keep it in"
						valueText={savedTopic?.name ?? NEW_TOPIC_OPTION.title}
						onPress={() => setIsSheetOpen(true)}
					/>
				</ListGroup>
			</AcceptanceForm>
			<OptionSheet
				title="Keep it in"
				options={[NEW_TOPIC_OPTION, ...topicOptions]}
				selectedValue={savedTopic?.id}
				onSelect={setTopicId}
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
			/>
		</>
	);
}
