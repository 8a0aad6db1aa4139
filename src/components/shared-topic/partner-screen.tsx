import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { NearbyOffNotice } from '@/components/sharing/nearby-off-notice';
import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/list-row';
import {
	type FieldMapping,
	isOpenLink,
	type PartnerLink,
} from '@/domain/shared-topic/partner-link';
import type { Topic } from '@/domain/topic';
import { useMemberDetails } from '@/hooks/community/use-member-details';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { endLink, setFieldMapping } from '@/services/shared-topic/link-service';

import { FieldMappingSection } from './field-mapping-section';
import { LinkScreen } from './link-screen';
import { LinkStatus } from './link-status';
import { describeLinkRoute } from './link-text';
import { PartnerActions } from './partner-actions';
import { SentPartsSection } from './sent-parts-section';

interface PartnerScreenProps {
	readonly topic: Topic;
	readonly link: PartnerLink;
	readonly onEnd: (isCounted: boolean) => void;
}

export function PartnerScreen({ topic, link, onEnd }: PartnerScreenProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const communityName = useMemberDetails(link.person)?.communityName;
	const isOpen = isOpenLink(link);
	const mappingAction = useAsyncAction(
		(mapping: FieldMapping) => setFieldMapping(services, link.id, mapping),
		t`Couldn’t save the change`,
	);
	const countAction = useAsyncAction(
		(isCounted: boolean) => endLink(services, link.id, isCounted),
		t`Couldn’t save the change`,
	);

	return (
		<LinkScreen
			topic={topic}
			title={link.name}
			description={isOpen ? t(describeLinkRoute(communityName)) : undefined}
		>
			<LinkStatus link={link} />
			{isOpen && link.person.kind === 'peer' && <NearbyOffNotice />}
			{isOpen ? (
				<SentPartsSection topic={topic} link={link} />
			) : (
				<ListGroup>
					<SwitchRow
						title={t`Count their entries`}
						description={t`In this topic’s totals and charts`}
						isOn={link.isCounted}
						onChange={countAction.run}
					/>
				</ListGroup>
			)}
			{link.terms.direction !== 'send' && (
				<FieldMappingSection
					topic={topic}
					partnerFields={link.partnerFields}
					mapping={link.localFieldIdByFieldId}
					onChange={mappingAction.run}
				/>
			)}
			{isOpen && <PartnerActions link={link} onEnd={onEnd} />}
		</LinkScreen>
	);
}
