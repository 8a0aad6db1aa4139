import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';

import { Section } from '@/components/layout/section';
import { Avatar } from '@/components/messages/avatar';
import { FindPeopleButtons } from '@/components/sharing/find-people-buttons';
import { useRouteText } from '@/components/sharing/use-route-text';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { StateMessage } from '@/components/ui/state-message';
import { TextField } from '@/components/ui/text-field';
import { compareNames } from '@/domain/compare-names';
import { foldText } from '@/domain/fold-text';
import { getDestinationKey } from '@/domain/sharing/destination';
import { getInviteHref } from '@/hooks/shared-topic/link-hrefs';
import { type PersonOption, usePersonOptions } from '@/hooks/sharing/use-recipient-options';

/** A community can have thousands of members, so a longer list is searched instead. */
const MAX_ROW_COUNT = 12;

function compareOptions(left: PersonOption, right: PersonOption): number {
	const getRank = ({ destination }: PersonOption): number =>
		destination.kind === 'peer' ? 0 : 1;
	return getRank(left) - getRank(right) || compareNames(left.name, right.name);
}

function getFootnote(matchCount: number): MessageDescriptor {
	if (matchCount === 0) return msg`Nobody has that name.`;
	if (matchCount > MAX_ROW_COUNT) return msg`Type a name to find the others.`;
	return msg`Entries go straight to a paired phone, or end to end encrypted to a community member.`;
}

interface InviteeSectionProps {
	readonly topicId: string;
	/** The public keys of the people who are already invited. */
	readonly linkedKeys: readonly string[];
}

export function InviteeSection({ topicId, linkedKeys }: InviteeSectionProps): ReactNode {
	const { t } = useLingui();
	const describeRoute = useRouteText();
	const [searchText, setSearchText] = useState('');
	const options = usePersonOptions()
		.filter(({ destination }) => !linkedKeys.includes(destination.publicKey))
		.sort(compareOptions);
	const matches = options.filter(({ name }) =>
		foldText(name).includes(foldText(searchText.trim())),
	);

	if (options.length === 0) {
		return (
			<Card className="px-4">
				<StateMessage
					icon={linkedKeys.length === 0 ? UsersRound : undefined}
					title={
						linkedKeys.length === 0 ? t`Nobody to invite yet` : t`Invite someone else`
					}
					description={t`First pair with their phone, or join the same community.`}
				>
					<FindPeopleButtons
						invitationTopicId={topicId}
						onNavigate={(href) => router.navigate(href)}
					/>
				</StateMessage>
			</Card>
		);
	}
	return (
		<Section title={t`Invite`} footnote={t(getFootnote(matches.length))}>
			{options.length > MAX_ROW_COUNT && (
				<TextField label={t`Name`} value={searchText} onChangeText={setSearchText} />
			)}
			<ListGroup>
				{matches.slice(0, MAX_ROW_COUNT).map((option) => (
					<ListRow
						key={getDestinationKey(option.destination)}
						leading={
							<Avatar name={option.name} colorKey={option.destination.publicKey} />
						}
						title={option.name}
						description={describeRoute(option)}
						onPress={() => router.push(getInviteHref(topicId, option.destination))}
					/>
				))}
			</ListGroup>
		</Section>
	);
}
