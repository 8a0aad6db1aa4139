import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import type { Entry } from '@/domain/entry';
import type { Formatter } from '@/domain/format/formatter';
import { getDestinationKey } from '@/domain/sharing/destination';
import type { Visibility } from '@/domain/topic';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useFormatter } from '@/hooks/use-formatter';
import { useShowDialog } from '@/hooks/use-show-dialog';
import { setEntryVisibility } from '@/services/sharing/sharing-service';
import type { DialogRequest } from '@/stores/dialog-store';

import { GrantRow } from './grant-row';
import { NearbyOffNotice } from './nearby-off-notice';
import { describeSentCopies } from './sharing-text';
import { VisibilityControl } from './visibility-control';

function createPrivateDialog(formatter: Formatter, { grants }: Entry): DialogRequest {
	const copiesNotice = describeSentCopies(formatter, grants);
	return {
		title: formatter.translate(msg`Go back to Only me?`),
		description: formatter.translate(msg`Nothing more will be sent. ${copiesNotice}`),
		confirmLabel: formatter.translate(msg`Make it Only me`),
	};
}

function getFootnote({ translate }: Formatter, { visibility, grants }: Entry): string | undefined {
	if (visibility === 'private')
		return translate(msg`This entry stays on your phone. Make it Public to share it.`);
	return grants.length === 0
		? translate(msg`Not shared with anyone now. Tap Share to pick who gets it.`)
		: undefined;
}

interface EntrySharingSectionProps {
	readonly entry: Entry;
}

/** The visibility and recipients of a saved entry. Changes apply at once. */
export function EntrySharingSection({ entry }: EntrySharingSectionProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const services = useServices();
	const showDialog = useShowDialog();
	const hasGrants = entry.grants.length > 0;
	const isAwaitingPeer = entry.grants.some(
		({ destination, sentAt }) => destination.kind === 'peer' && sentAt === undefined,
	);
	const visibilityAction = useAsyncAction(
		async (visibility: Visibility) => {
			if (
				visibility === 'private' &&
				hasGrants &&
				!(await showDialog(createPrivateDialog(formatter, entry)))
			)
				return;
			await setEntryVisibility(services, entry.id, visibility);
		},
		t`Couldn’t change who can see it`,
	);

	if (entry.origin !== 'own') return null;
	return (
		<Section title={t`Who can see it`} footnote={getFootnote(formatter, entry)}>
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
