import { useLingui } from '@lingui/react/macro';
import type { Href } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { SeparatedList } from '@/components/ui/list-group';
import { ChoiceRow, ListRow } from '@/components/ui/list-row';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { StateMessage } from '@/components/ui/state-message';
import { getDestinationKey } from '@/domain/sharing/destination';
import { findGrant, type Grant } from '@/domain/sharing/grant';
import type { RecipientOption } from '@/hooks/sharing/use-recipient-options';

import { DestinationAvatar } from './destination-avatar';
import { FindPeopleButtons } from './find-people-buttons';
import { useRouteText } from './use-route-text';

interface RecipientPickerProps {
	readonly options: readonly RecipientOption[];
	/** The entry's current grants. */
	readonly grants: readonly Grant[];
	readonly selectedKeys: readonly string[];
	readonly onToggle: (destinationKey: string) => void;
	readonly onContinue: () => void;
	readonly onNavigate: (href: Href) => void;
}

export function RecipientPicker({
	options,
	grants,
	selectedKeys,
	onToggle,
	onContinue,
	onNavigate,
}: RecipientPickerProps): ReactNode {
	const { t } = useLingui();
	const describeRoute = useRouteText();

	function describeOption(option: RecipientOption): string {
		if (option.joinTopicHref) return t`Join a matching topic to post here`;
		const hasEntry = findGrant(grants, option.destination)?.sentAt !== undefined;
		return hasEntry
			? [describeRoute(option), t`Already has it`].join('\n')
			: describeRoute(option);
	}

	function renderOption(option: RecipientOption): ReactNode {
		const { destination, name, joinTopicHref } = option;
		const key = getDestinationKey(destination);
		const rowProps = {
			title: name,
			description: describeOption(option),
			leading: <DestinationAvatar destination={destination} name={name} />,
		};
		if (joinTopicHref) {
			return <ListRow key={key} {...rowProps} onPress={() => onNavigate(joinTopicHref)} />;
		}
		return (
			<ChoiceRow
				key={key}
				{...rowProps}
				role="checkbox"
				isSelected={selectedKeys.includes(key)}
				onPress={() => onToggle(key)}
			/>
		);
	}

	if (options.length === 0) {
		return (
			<StateMessage
				icon={UsersRound}
				title={t`Nobody to share with yet`}
				description={t`Pair with a phone on the same Wi-Fi, or join a community with an invitation from its organiser.`}
			>
				<FindPeopleButtons onNavigate={onNavigate} />
			</StateMessage>
		);
	}
	return (
		<>
			<SeparatedList>{options.map(renderOption)}</SeparatedList>
			<SheetFooter>
				<Button
					label={t`Preview`}
					isDisabled={selectedKeys.length === 0}
					onPress={onContinue}
				/>
			</SheetFooter>
		</>
	);
}
