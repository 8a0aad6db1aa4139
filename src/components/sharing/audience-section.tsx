import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import Send from 'lucide-react-native/icons/send';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';

import { Section } from '@/components/layout/section';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import type { Entry } from '@/domain/entry';
import { getAudienceChanges } from '@/domain/sharing/audience-changes';
import type { ShareableEntry } from '@/domain/sharing/create-shared-entry';
import { getDestinationKey } from '@/domain/sharing/destination';
import {
	addFormerGrants,
	excludeGrants,
	type Grant,
	mergeGrants,
	restrictGrant,
} from '@/domain/sharing/grant';
import type { Topic, Visibility } from '@/domain/topic';
import { useStartingAudience } from '@/hooks/shared-topic/use-starting-audience';
import { useFormatter } from '@/hooks/use-formatter';

import { DestinationAvatar } from './destination-avatar';
import { ShareSheet } from './share-sheet';
import { describeGrant, formatGrantNames, SENT_COPIES_NOTICE } from './sharing-text';
import { UngrantedParts } from './ungranted-parts';
import { VisibilityControl } from './visibility-control';

interface AudienceSectionProps {
	readonly topic: Topic;
	/** The editor's unsaved content. */
	readonly entry: ShareableEntry;
	/** The other entries of the same note, which get the same grants. */
	readonly followingEntries?: readonly ShareableEntry[];
	readonly savedEntry?: Entry;
	readonly onChange: (audience: Pick<Entry, 'visibility' | 'grants'>) => void;
}

/** The entry editor's visibility and recipients. Nothing is sent until the entry is saved. */
export function AudienceSection({
	topic,
	entry,
	followingEntries,
	savedEntry,
	onChange,
}: AudienceSectionProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const startingAudience = useStartingAudience(topic);
	const { visibility, grants } = entry;
	const note = entry.rawText?.trim();
	// A recipient who is removed and added again starts with the parts that they had.
	const formerGrants = addFormerGrants(savedEntry?.formerGrants, savedEntry?.grants ?? []);
	const content = { ...entry, rawText: note === '' ? undefined : note, formerGrants };
	const effectiveGrants = grants.map((grant) => restrictGrant(grant, content, savedEntry));
	const { addedGrants, updatedGrants, removedGrants } = getAudienceChanges(
		topic,
		{ ...content, grants: effectiveGrants },
		savedEntry,
	);

	function changeVisibility(nextVisibility: Visibility): void {
		// Switching back to Public before saving undoes the switch to Only me.
		const baseGrants = (savedEntry ?? startingAudience).grants;
		onChange({
			visibility: nextVisibility,
			grants: nextVisibility === 'public' ? baseGrants : [],
		});
		setIsSheetOpen(nextVisibility === 'public' && baseGrants.length === 0);
	}

	function addGrants(previewedGrants: readonly Grant[]): void {
		setIsSheetOpen(false);
		onChange({ visibility, grants: mergeGrants(grants, previewedGrants) });
	}

	function describeRemoval(): string {
		const names = formatGrantNames(formatter, removedGrants);
		return [t`Saving stops sharing with ${names}.`, t(SENT_COPIES_NOTICE)].join(' ');
	}

	function renderGrant(grant: Grant): ReactNode {
		const { destination, destinationName } = grant;
		return (
			<ListRow
				key={getDestinationKey(destination)}
				title={destinationName}
				description={t(describeGrant(grant))}
				leading={<DestinationAvatar destination={destination} name={destinationName} />}
				trailing={
					<IconButton
						icon={X}
						accessibilityLabel={t`Remove ${destinationName}`}
						onPress={() =>
							onChange({ visibility, grants: excludeGrants(grants, [grant]) })
						}
					/>
				}
			/>
		);
	}

	const addedNames = formatGrantNames(formatter, addedGrants);
	const updatedNames = formatGrantNames(formatter, updatedGrants);
	return (
		<Section title={t`Who can see it`}>
			<VisibilityControl visibility={visibility} onChange={changeVisibility} />
			{visibility === 'public' && (
				<ListGroup>
					{effectiveGrants.map(renderGrant)}
					<ListRow
						icon={UserRoundPlus}
						title={grants.length === 0 ? t`Choose who gets it` : t`Add or change`}
						description={
							grants.length === 0 ? t`It goes only to those you pick.` : undefined
						}
						onPress={() => setIsSheetOpen(true)}
					/>
				</ListGroup>
			)}
			{addedGrants.length > 0 && (
				<Notice icon={Send}>{t`Saving sends it to ${addedNames}.`}</Notice>
			)}
			{updatedGrants.length > 0 && (
				<Notice icon={Send}>{t`Saving sends the update to ${updatedNames}.`}</Notice>
			)}
			{removedGrants.length > 0 && <Notice icon={Info}>{describeRemoval()}</Notice>}
			{grants.length > 0 && (
				<UngrantedParts
					topic={topic}
					entry={content}
					effectiveGrants={effectiveGrants}
					onGrant={addGrants}
				/>
			)}
			<ShareSheet
				topic={topic}
				entry={content}
				followingEntries={followingEntries}
				confirmLabel={t`Send when I save`}
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
				onConfirm={addGrants}
			/>
		</Section>
	);
}
