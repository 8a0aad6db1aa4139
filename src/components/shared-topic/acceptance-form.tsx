import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/components/layout/navigate-back';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { createAcceptanceTerms } from '@/domain/shared-topic/link-terms';
import type { FieldMapping, TopicInvitation } from '@/domain/shared-topic/partner-link';
import type { TopicInput } from '@/domain/topic';
import { useMemberDetails } from '@/hooks/community/use-member-details';
import { useLinkForm } from '@/hooks/shared-topic/use-link-form';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { acceptInvitation, declineInvitation } from '@/services/shared-topic/link-service';

import { DirectionSection } from './direction-section';
import { EarlierEntriesRow } from './earlier-entries-row';
import { FieldMappingSection } from './field-mapping-section';
import { LinkScreen } from './link-screen';
import { describeLinkRoute, PARTNER_LIMIT_NOTICE } from './link-text';
import { NewPhoneSection } from './new-phone-section';
import { TermsSection } from './terms-section';

interface AcceptanceFormProps {
	readonly invitation: TopicInvitation;
	readonly topic: TopicInput;
	/** Absent if accepting creates `topic`. */
	readonly topicId?: string;
	readonly onAnswer: () => void;
	/** Precedes the user's choices. */
	readonly children: ReactNode;
}

export function AcceptanceForm({
	invitation,
	topic,
	topicId,
	onAnswer,
	children,
}: AcceptanceFormProps): ReactNode {
	const { t } = useLingui();
	const { id, person, name, offer } = invitation;
	const services = useServices();
	const communityName = useMemberDetails(person)?.communityName;
	const form = useLinkForm(topicId ?? '', invitation, createAcceptanceTerms(topic, offer));
	const [mapping, setMapping] = useState<FieldMapping>({});
	const { terms } = form.choices;

	const acceptAction = useAsyncAction(
		async () => {
			onAnswer();
			const link = await acceptInvitation(services, id, {
				...form.choices,
				topic: topicId ?? topic,
				localFieldIdByFieldId: mapping,
			});
			services.adapters.haptics.playEffect('success');
			router.replace(`/topic/${link.topicId}`);
		},
		t`Couldn’t accept the invitation`,
	);
	const declineAction = useAsyncAction(
		async () => {
			onAnswer();
			await declineInvitation(services, id);
			navigateBack();
		},
		t`Couldn’t decline the invitation`,
	);

	const footer = (
		<View className="flex-row gap-2">
			<Button
				variant="secondary"
				label={t`Decline`}
				className="flex-1"
				isDisabled={acceptAction.isPending}
				onPress={declineAction.run}
			/>
			<Button
				label={t`Accept`}
				className="flex-1"
				isDisabled={form.needsPhoneAnswer || form.isFull || declineAction.isPending}
				isPending={acceptAction.isPending}
				onPress={acceptAction.run}
			/>
		</View>
	);
	return (
		<LinkScreen
			topic={offer.topic}
			title={t`${name} invites you`}
			description={t(describeLinkRoute(communityName))}
			footer={footer}
		>
			{children}
			{form.isFull && (
				<Notice isError icon={CircleAlert}>
					{t(PARTNER_LIMIT_NOTICE)}
				</Notice>
			)}
			<NewPhoneSection form={form} person={person} />
			{offer.direction === 'both' && (
				<DirectionSection
					direction={terms.direction}
					onChange={(direction) => form.updateTerms({ direction })}
				/>
			)}
			{offer.direction === 'send' && (
				<Notice icon={Lock}>{t`None of your entries go.`}</Notice>
			)}
			{terms.direction !== 'receive' && (
				<TermsSection topic={topic} name={name} terms={terms} onChange={form.updateTerms}>
					{form.earlierSummary.entryCount > 0 && <EarlierEntriesRow form={form} />}
				</TermsSection>
			)}
			{topicId !== undefined && terms.direction !== 'send' && (
				<FieldMappingSection
					topic={topic}
					partnerFields={offer.topic.fields}
					mapping={mapping}
					onChange={setMapping}
				/>
			)}
		</LinkScreen>
	);
}
