import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { formatList } from '@/components/ui/common-text';
import { Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { Sheet } from '@/components/ui/sheet';
import type { Formatter } from '@/domain/format/formatter';
import type { ShareableEntry } from '@/domain/sharing/create-shared-entry';
import { isPerson, isSameDestination } from '@/domain/sharing/destination';
import { findGrant, type Grant } from '@/domain/sharing/grant';
import { listUngrantedFields, type Recipient } from '@/domain/sharing/recipient';
import type { Topic } from '@/domain/topic';
import { type RecipientOption, useRecipientOptions } from '@/hooks/sharing/use-recipient-options';
import { useFormatter } from '@/hooks/use-formatter';

import { SHARE_PREVIEW_TITLE, SharePreview } from './share-preview';

function findRecipient(
	options: readonly RecipientOption[],
	{ destination, destinationName }: Grant,
): RecipientOption | undefined {
	if (isPerson(destination)) return { destination, name: destinationName };
	return options.find(
		(option) => option.post && isSameDestination(option.destination, destination),
	);
}

function describeUngrantedFields(
	formatter: Formatter,
	recipients: readonly Recipient[],
	fieldNames: readonly string[],
): string {
	const recipientCount = recipients.length;
	const names = formatList(
		formatter,
		recipients.map(({ name }) => name),
	);
	const fieldList = formatList(formatter, fieldNames);
	return formatter.translate(
		msg`${plural(recipientCount, {
			one: `${names} won’t get ${fieldList}.`,
			other: `${names} won’t get ${fieldList}.`,
		})}`,
	);
}

function describeUngrantedPhoto(formatter: Formatter, recipients: readonly Recipient[]): string {
	const recipientCount = recipients.length;
	const names = formatList(
		formatter,
		recipients.map(({ name }) => name),
	);
	return formatter.translate(
		msg`${plural(recipientCount, {
			one: `${names} will have no photo unless you preview the new one.`,
			other: `${names} will have no photo unless you preview the new one.`,
		})}`,
	);
}

interface OfferProps {
	readonly text: string;
	readonly label: string;
	readonly onPress: () => void;
}

function Offer({ text, label, onPress }: OfferProps): ReactNode {
	return (
		<View>
			<Notice icon={Info}>{text}</Notice>
			<View className="flex-row pl-7">
				<Pill icon={Eye} label={label} onPress={onPress} />
			</View>
		</View>
	);
}

interface UngrantedPartsProps {
	readonly topic: Topic;
	/** The editor's unsaved content. */
	readonly entry: ShareableEntry;
	/** The grants that saving `entry` would store. */
	readonly effectiveGrants: readonly Grant[];
	readonly onGrant: (grants: readonly Grant[]) => void;
}

/** Names the new values and the new photo that recipients won't get, and offers their preview. */
export function UngrantedParts({
	topic,
	entry,
	effectiveGrants,
	onGrant,
}: UngrantedPartsProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const options = useRecipientOptions(topic);
	const [isPreviewOpen, setIsPreviewOpen] = useState(false);
	const [previewedRecipients, setPreviewedRecipients] = useState<readonly RecipientOption[]>([]);
	const [lastPhotoFileName, setLastPhotoFileName] = useState(entry.photoFileName);

	const recipients = entry.grants.flatMap((grant) => findRecipient(options, grant) ?? []);
	const listFieldNames = (recipient: Recipient): string[] =>
		listUngrantedFields(topic, entry, recipient).map(({ name }) => name);
	const fieldRecipients = recipients.filter((recipient) => listFieldNames(recipient).length > 0);
	const fieldNames = [...new Set(fieldRecipients.flatMap(listFieldNames))];
	const photoRecipients = recipients.filter(
		({ destination }) =>
			entry.photoFileName !== undefined &&
			findGrant(entry.grants, destination)?.includesPhoto &&
			!findGrant(effectiveGrants, destination)?.includesPhoto,
	);

	function openPreview(selectedRecipients: readonly RecipientOption[]): void {
		setPreviewedRecipients(selectedRecipients);
		setIsPreviewOpen(true);
	}

	function confirmGrants(grants: readonly Grant[]): void {
		setIsPreviewOpen(false);
		onGrant(grants);
	}

	// This section is often scrolled out of view, so a replaced photo opens its preview at once.
	if (entry.photoFileName !== lastPhotoFileName) {
		setLastPhotoFileName(entry.photoFileName);
		if (photoRecipients.length > 0) openPreview(photoRecipients);
	}

	return (
		<>
			{fieldRecipients.length > 0 && (
				<Offer
					text={describeUngrantedFields(formatter, fieldRecipients, fieldNames)}
					label={t`Preview and include`}
					onPress={() => openPreview(fieldRecipients)}
				/>
			)}
			{photoRecipients.length > 0 && (
				<Offer
					text={describeUngrantedPhoto(formatter, photoRecipients)}
					label={t`Preview the new photo`}
					onPress={() => openPreview(photoRecipients)}
				/>
			)}
			<Sheet
				title={t(SHARE_PREVIEW_TITLE)}
				isOpen={isPreviewOpen}
				onClose={() => setIsPreviewOpen(false)}
			>
				<SharePreview
					topic={topic}
					entry={entry}
					recipients={previewedRecipients}
					confirmLabel={t`Send when I save`}
					onConfirm={confirmGrants}
					onBack={() => setIsPreviewOpen(false)}
				/>
			</Sheet>
		</>
	);
}
