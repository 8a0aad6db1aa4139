import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { navigateBack } from '@/components/layout/navigate-back';
import { Button } from '@/components/ui/button';
import { SwitchRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { findLinkGrant } from '@/domain/shared-topic/earlier-entries';
import { hasExtraParts } from '@/domain/shared-topic/link-terms';
import type { PartnerLink } from '@/domain/shared-topic/partner-link';
import type { Topic } from '@/domain/topic';
import { useLinkForm } from '@/hooks/shared-topic/use-link-form';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useFormatter } from '@/hooks/use-formatter';
import { changeLinkTerms } from '@/services/shared-topic/link-service';

import { EarlierEntriesRow } from './earlier-entries-row';
import { LinkScreen } from './link-screen';
import { TermsSection } from './terms-section';

interface TermsScreenProps {
	readonly topic: Topic;
	readonly link: PartnerLink;
}

export function TermsScreen({ topic, link }: TermsScreenProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const { formatNumber } = useFormatter();
	const { name } = link;
	const form = useLinkForm(topic.id, link, link.terms);
	const { terms } = form.choices;
	const sharedCount = form.entries.filter(
		({ grants }) => findLinkGrant(grants, link.id)?.isStanding,
	).length;
	const isWidened = sharedCount > 0 && hasExtraParts(terms, link.terms);
	const isNarrowed = sharedCount > 0 && hasExtraParts(link.terms, terms);
	const updatesSharedEntries = isWidened && form.choices.updatesSharedEntries === true;

	const saveAction = useAsyncAction(
		async () => {
			await changeLinkTerms(services, link.id, { ...form.choices, updatesSharedEntries });
			navigateBack();
		},
		t`Couldn’t save the change`,
	);

	const count = formatNumber(sharedCount);
	return (
		<LinkScreen
			topic={topic}
			title={t`What ${name} gets`}
			description={t`A field that you add to the topic goes only once you pick it here.`}
			footer={
				<Button label={t`Save`} isPending={saveAction.isPending} onPress={saveAction.run} />
			}
		>
			<TermsSection topic={topic} name={name} terms={terms} onChange={form.updateTerms}>
				{isWidened && (
					<SwitchRow
						title={t`Entries they already have`}
						description={t`${plural(sharedCount, {
							one: `Also send the added parts of ${count} entry`,
							other: `Also send the added parts of ${count} entries`,
						})}`}
						isOn={updatesSharedEntries}
						onChange={(isOn) => form.updateChoices({ updatesSharedEntries: isOn })}
					/>
				)}
				{form.earlierSummary.entryCount > 0 && <EarlierEntriesRow form={form} />}
			</TermsSection>
			{isNarrowed && (
				<Notice
					icon={Info}
				>{t`What you turned off also leaves the entries they have, once you are next in touch.`}</Notice>
			)}
		</LinkScreen>
	);
}
