import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { group } from 'd3-array';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Link from 'lucide-react-native/icons/link';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { formatList } from '@/components/ui/common-text';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { Text } from '@/components/ui/text';
import { convertSharedEntry } from '@/domain/community/post';
import {
	createSharedEntry,
	type OutgoingEntry,
	type ShareableEntry,
} from '@/domain/sharing/create-shared-entry';
import { getDestinationKey } from '@/domain/sharing/destination';
import type { Grant } from '@/domain/sharing/grant';
import { createGrants, type GrantOptions } from '@/domain/sharing/recipient';
import type { Topic } from '@/domain/topic';
import type { RecipientOption } from '@/hooks/sharing/use-recipient-options';
import { useFormatter } from '@/hooks/use-formatter';

import { DestinationAvatar } from './destination-avatar';
import { GrantSwitches } from './grant-switches';
import { OutgoingEntryCard } from './outgoing-entry-card';
import { describeMediaNotice } from './sharing-text';

export const SHARE_PREVIEW_TITLE = msg`What they get`;

interface SharePreviewProps {
	readonly topic: Topic;
	readonly entry: ShareableEntry;
	/** The other entries of the same note, which get the same grants. */
	readonly followingEntries?: readonly ShareableEntry[];
	readonly recipients: readonly RecipientOption[];
	readonly confirmLabel?: string;
	readonly isPending?: boolean;
	readonly onConfirm: (grants: readonly Grant[]) => void;
	readonly onBack: () => void;
}

/** Shows what `recipients` would receive, and produces the grants for exactly that. */
export function SharePreview({
	topic,
	entry,
	followingEntries = [],
	recipients,
	confirmLabel,
	isPending,
	onConfirm,
	onBack,
}: SharePreviewProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const [choices, setChoices] = useState<Partial<GrantOptions>>({});
	const defaultConfirmLabel =
		entry.visibility === 'private' ? t`Make it Public and send` : t`Send`;
	const grants = createGrants(topic, entry, recipients, choices);

	function createOutgoingEntry(
		sourceEntry: ShareableEntry,
		{ destination, joinedTopic }: RecipientOption,
	): OutgoingEntry {
		const outgoingEntry = createSharedEntry(
			{ ...sourceEntry, visibility: 'public', grants },
			topic,
			destination,
		);
		if (!joinedTopic) return outgoingEntry;
		const { communityTopic, fieldPairs } = joinedTopic;
		return {
			...outgoingEntry,
			sharedEntry: convertSharedEntry(
				outgoingEntry.sharedEntry,
				communityTopic.snapshot,
				fieldPairs,
			),
		};
	}

	function listOutgoingEntries(recipient: RecipientOption): OutgoingEntry[] {
		return [entry, ...followingEntries].map((sourceEntry) =>
			createOutgoingEntry(sourceEntry, recipient),
		);
	}

	// People who get the same content share one card.
	const peopleByContent = group(
		recipients.filter(({ post }) => !post),
		(recipient) => JSON.stringify(listOutgoingEntries(recipient)),
	);
	const communities = recipients.filter(({ post }) => post);

	function renderPreview(groupedRecipients: readonly RecipientOption[]): ReactNode {
		const [recipient] = groupedRecipients;
		if (!recipient) return null;
		const { destination, name, post } = recipient;
		const outgoingEntries = listOutgoingEntries(recipient);
		const hasPhoto = outgoingEntries.some(({ photoFileName }) => photoFileName !== undefined);
		const names = formatList(
			formatter,
			groupedRecipients.map((person) => person.name),
		);
		return (
			<View key={getDestinationKey(destination)} className="gap-2">
				<View className="flex-row items-center gap-3">
					<DestinationAvatar destination={destination} name={name} />
					<Text variant="label" className="flex-1">
						{post ? t`To everyone in ${name}` : t`To ${names}`}
					</Text>
				</View>
				{post && hasPhoto && (
					<Notice icon={Link}>{describeMediaNotice(formatter, post.mediaNotice)}</Notice>
				)}
				{outgoingEntries.map((outgoingEntry, index) => (
					<OutgoingEntryCard key={index} {...outgoingEntry} />
				))}
			</View>
		);
	}

	return (
		<>
			{/* The switches precede the cards, so that a long entry cannot hide them. */}
			<GrantSwitches
				entry={entry}
				grants={grants}
				onChange={(choice) => setChoices({ ...choices, ...choice })}
			/>
			{/* Posts lead, so that a media notice is in view. */}
			{communities.map((community) => renderPreview([community]))}
			{[...peopleByContent.values()].map(renderPreview)}
			{entry.visibility === 'private' && (
				<Notice
					icon={LockOpen}
				>{t`This entry is Only me. Once it’s Public, it goes only to the people you pick.`}</Notice>
			)}
			<SheetFooter className="flex-row items-center">
				<IconButton
					variant="filled"
					icon={ChevronLeft}
					accessibilityLabel={t`Go back`}
					onPress={onBack}
				/>
				<Button
					label={confirmLabel ?? defaultConfirmLabel}
					isPending={isPending}
					onPress={() => onConfirm(grants)}
					className="flex-1"
				/>
			</SheetFooter>
		</>
	);
}
