import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import type { Entry } from '@/domain/entry';
import { getDestinationKey } from '@/domain/sharing/destination';
import type { Visibility } from '@/domain/topic';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useShowDialog } from '@/hooks/use-show-dialog';
import { setEntryVisibility } from '@/services/sharing/sharing-service';
import type { DialogRequest } from '@/stores/dialog-store';

import { GrantRow } from './grant-row';
import { NearbyOffNotice } from './nearby-off-notice';
import { describeSentCopies } from './sharing-text';
import { VisibilityControl } from './visibility-control';

function createPrivateDialog({ grants }: Entry): DialogRequest {
	return {
		title: 'Go back to Only me?',
		description: `Nothing more will be sent. ${describeSentCopies(grants)}`,
		confirmLabel: 'Make it Only me',
	};
}

function getFootnote({ visibility, grants }: Entry): string | undefined {
	if (visibility === 'private')
		return 'This entry stays on your phone. Make it Public to share it.';
	return grants.length === 0
		? 'Not shared with anyone now. Tap Share to pick who gets it.'
		: undefined;
}

interface EntrySharingSectionProps {
	readonly entry: Entry;
}

/** The visibility and recipients of a saved entry. Changes apply at once. */
export function EntrySharingSection({ entry }: EntrySharingSectionProps): ReactNode {
	const services = useServices();
	const showDialog = useShowDialog();
	const hasGrants = entry.grants.length > 0;
	const isAwaitingPeer = entry.grants.some(
		({ destination, sentAt }) => destination.kind === 'peer' && sentAt === undefined,
	);
	const visibilityAction = useAsyncAction(async (visibility: Visibility) => {
		if (
			visibility === 'private' &&
			hasGrants &&
			!(await showDialog(createPrivateDialog(entry)))
		)
			return;
		await setEntryVisibility(services, entry.id, visibility);
	}, 'Couldn’t change who can see it');

	if (entry.origin !== 'own') return null;
	return (
		<Section title="Who can see it" footnote={getFootnote(entry)}>
			<VisibilityControl visibility={entry.visibility} onChange={visibilityAction.run} />
			{hasGrants && (
				<ListGroup>
					{entry.grants.map((grant) => (
						<GrantRow
							key={getDestinationKey(grant.destination)}
							entryId={entry.id}
							grant={grant}
						/>
					))}
				</ListGroup>
			)}
			{isAwaitingPeer && <NearbyOffNotice />}
		</Section>
	);
}
