import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Link from 'lucide-react-native/icons/link';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SeparatedList } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { Text } from '@/components/ui/text';
import { convertSharedEntry } from '@/domain/community/post';
import { createSharedEntry, type ShareableEntry } from '@/domain/sharing/create-shared-entry';
import { getDestinationKey } from '@/domain/sharing/destination';
import { findGrant, type Grant } from '@/domain/sharing/grant';
import { createGrant, type GrantOptions, type Recipient } from '@/domain/sharing/recipient';
import type { Topic } from '@/domain/topic';
import type { RecipientOption } from '@/hooks/sharing/use-recipient-options';

import { DestinationAvatar } from './destination-avatar';
import { OutgoingEntryCard } from './outgoing-entry-card';
import { describeMediaNotice, joinNames } from './sharing-text';

export const SHARE_PREVIEW_TITLE = 'What they get';

/** A part that the user has withheld from one of `recipients` starts switched off. */
function getInitialOptions(entry: ShareableEntry, recipients: readonly Recipient[]): GrantOptions {
	const grants = recipients.flatMap(
		({ destination }) => findGrant(entry.grants, destination) ?? [],
	);
	return {
		includesNote: grants.every((grant) => grant.includesNote),
		includesPhoto: grants.every((grant) => grant.includesPhoto),
	};
}

interface SharePreviewProps {
	readonly topic: Topic;
	readonly entry: ShareableEntry;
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
	recipients,
	confirmLabel = entry.visibility === 'private' ? 'Make it Public and send' : 'Send',
	isPending,
	onConfirm,
	onBack,
}: SharePreviewProps): ReactNode {
	const [options, setOptions] = useState(() => getInitialOptions(entry, recipients));
	const grants = recipients.map((recipient) => createGrant(topic, entry, recipient, options));
	const grantedEntry: ShareableEntry = { ...entry, visibility: 'public', grants };
	const people = recipients.filter(({ post }) => !post);
	// Posts lead, so that a media notice is in view. The first person represents all people.
	const previewedRecipients = [...recipients.filter(({ post }) => post), ...people.slice(0, 1)];

	function renderRecipientPreview(recipient: RecipientOption): ReactNode {
		const { destination, name, post, joinedTopic } = recipient;
		const { sharedEntry, photoFileName } = createSharedEntry(grantedEntry, topic, destination);
		const previewedEntry = joinedTopic
			? convertSharedEntry(
					sharedEntry,
					joinedTopic.communityTopic.snapshot,
					joinedTopic.fieldPairs,
				)
			: sharedEntry;
		return (
			<View key={getDestinationKey(destination)} className="gap-2">
				<View className="flex-row items-center gap-3">
					<DestinationAvatar destination={destination} name={name} />
					<Text variant="label" className="flex-1">
						{post
							? `To everyone in ${name}`
							: `To ${joinNames(people.map((person) => person.name))}`}
					</Text>
				</View>
				{post && photoFileName !== undefined && (
					<Notice icon={Link}>{describeMediaNotice(post.mediaNotice)}</Notice>
				)}
				<OutgoingEntryCard sharedEntry={previewedEntry} photoFileName={photoFileName} />
			</View>
		);
	}

	return (
		<>
			{/* The switches precede the cards, so that a long entry cannot hide them. */}
			{(entry.rawText ?? entry.photoFileName) !== undefined && (
				<SeparatedList>
					{entry.rawText !== undefined && (
						<SwitchRow
							title="Include the note"
							isOn={options.includesNote}
							onChange={(includesNote) => setOptions({ ...options, includesNote })}
						/>
					)}
					{entry.photoFileName !== undefined && (
						<SwitchRow
							title="Include the photo"
							isOn={options.includesPhoto}
							onChange={(includesPhoto) => setOptions({ ...options, includesPhoto })}
						/>
					)}
				</SeparatedList>
			)}
			{previewedRecipients.map(renderRecipientPreview)}
			{entry.visibility === 'private' && (
				<Notice icon={LockOpen}>
					This entry is Only me. Once it’s Public, it goes only to the people you pick.
				</Notice>
			)}
			<SheetFooter className="flex-row items-center">
				<IconButton
					variant="filled"
					icon={ChevronLeft}
					accessibilityLabel="Go back"
					onPress={onBack}
				/>
				<Button
					label={confirmLabel}
					isPending={isPending}
					onPress={() => onConfirm(grants)}
					className="flex-1"
				/>
			</SheetFooter>
		</>
	);
}
