import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { navigateBack } from '@/components/layout/navigate-back';
import { NearbyOffNotice } from '@/components/sharing/nearby-off-notice';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { createDefaultTerms } from '@/domain/shared-topic/link-terms';
import type { Topic } from '@/domain/topic';
import { useLinkForm } from '@/hooks/shared-topic/use-link-form';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useJournal } from '@/hooks/use-journal';
import type { Correspondent } from '@/services/message/append-message';
import { invitePartner } from '@/services/shared-topic/link-service';
import { findCapabilities } from '@/services/sharing/announcements';

import { DirectionSection } from './direction-section';
import { EarlierEntriesRow } from './earlier-entries-row';
import { LinkScreen } from './link-screen';
import { NewPhoneSection } from './new-phone-section';
import { TermsSection } from './terms-section';

interface InviteScreenProps {
	readonly topic: Topic;
	readonly invitee: Correspondent;
}

export function InviteScreen({ topic, invitee }: InviteScreenProps): ReactNode {
	const { t } = useLingui();
	const { person, name } = invitee;
	const services = useServices();
	const form = useLinkForm(topic.id, invitee, createDefaultTerms(topic, 'both'));
	const { terms } = form.choices;
	const needsUpdate = useJournal(
		(state) => findCapabilities(state, person)?.includes('shared-topics') === false,
	);
	const inviteAction = useAsyncAction(
		async () => {
			await invitePartner(services, topic.id, invitee, form.choices);
			services.adapters.haptics.playEffect('success');
			navigateBack();
		},
		t`Couldn’t send the invitation`,
	);

	return (
		<LinkScreen
			topic={topic}
			title={t`Invite ${name}`}
			description={t`No entry goes until they accept.`}
			footer={
				<Button
					label={t`Send invitation`}
					isDisabled={form.needsPhoneAnswer}
					isPending={inviteAction.isPending}
					onPress={inviteAction.run}
				/>
			}
		>
			{needsUpdate && (
				<Notice isError icon={CircleAlert}>
					{t`${name} needs to update Tare first. The invitation will wait until then.`}
				</Notice>
			)}
			{person.kind === 'peer' && <NearbyOffNotice />}
			<NewPhoneSection form={form} person={person} />
			<DirectionSection
				direction={terms.direction}
				onChange={(direction) => form.updateTerms({ direction })}
			/>
			{terms.direction === 'receive' ? (
				<Notice icon={Info}>{t`The invitation names this topic and its fields.`}</Notice>
			) : (
				<TermsSection topic={topic} name={name} terms={terms} onChange={form.updateTerms}>
					{form.earlierSummary.entryCount > 0 && <EarlierEntriesRow form={form} />}
				</TermsSection>
			)}
		</LinkScreen>
	);
}
