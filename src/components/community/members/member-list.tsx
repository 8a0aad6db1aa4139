import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';

import { GroupedList } from '@/components/community/grouped-list';
import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { TopBar } from '@/components/layout/top-bar';
import { Avatar } from '@/components/messages/avatar';
import { ListRow } from '@/components/ui/list-row';
import { StateMessage } from '@/components/ui/state-message';
import { TextField } from '@/components/ui/text-field';
import type { Community } from '@/domain/community/community';
import type { CommunityMember } from '@/domain/community/member';
import { compareNames } from '@/domain/compare-names';
import { foldText } from '@/domain/fold-text';
import { getMemberHref } from '@/hooks/community/community-hrefs';
import { useActiveMembers } from '@/hooks/community/use-community';
import { useMemberNameLookup, useOwnKey } from '@/hooks/community/use-member-details';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';

interface MemberListProps {
	readonly community: Community;
}

export function MemberList({ community }: MemberListProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const ownKey = useOwnKey();
	const getMemberName = useMemberNameLookup(community.id);
	const blockedMembers = useJournal((state) => state.blockedMembers);
	const [searchText, setSearchText] = useState('');
	const sortedMembers = [...useActiveMembers(community.id)].sort((left, right) =>
		compareNames(left.displayName, right.displayName),
	);
	const members = sortedMembers.filter(({ publicKey }) =>
		foldText(getMemberName(publicKey)).includes(foldText(searchText.trim())),
	);

	function renderMember({ id, publicKey, joinedAt }: CommunityMember): ReactNode {
		const name = getMemberName(publicKey);
		const monthAndYear = formatter.formatDate(joinedAt, 'monthYear');
		return (
			<ListRow
				leading={<Avatar name={name} colorKey={publicKey} />}
				title={name}
				description={blockedMembers.has(id) ? t`Blocked` : t`Joined ${monthAndYear}`}
				valueText={publicKey === ownKey ? t`You` : undefined}
				onPress={() => router.push(getMemberHref(id))}
			/>
		);
	}

	return (
		<Screen>
			<TopBar />
			<GroupedList rows={members} renderRow={renderMember}>
				<PageTitle title={t`Members`} subtitle={community.name} />
				<TextField
					label={t`Search members`}
					isLabelHidden
					icon={Search}
					placeholder={t`Search`}
					autoCorrect={false}
					returnKeyType="search"
					value={searchText}
					onChangeText={setSearchText}
				/>
				{members.length === 0 && (
					<StateMessage
						icon={SearchX}
						title={t`No members found`}
						description={
							searchText
								? t`Try a different name.`
								: t`They appear once the community is connected.`
						}
					/>
				)}
			</GroupedList>
		</Screen>
	);
}
