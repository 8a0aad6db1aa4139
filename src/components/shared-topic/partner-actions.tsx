import { useLingui } from '@lingui/react/macro';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { MenuSheet } from '@/components/ui/menu-sheet';
import type { PartnerLink } from '@/domain/shared-topic/partner-link';
import { useReplaceableLinks } from '@/hooks/shared-topic/use-topic-links';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useFormatter } from '@/hooks/use-formatter';
import { useShowDialog } from '@/hooks/use-show-dialog';
import { confirmNewPhone } from '@/services/shared-topic/link-service';
import { getTopicEntryList } from '@/stores/selectors';

import { describeReplacement } from './link-text';
import { StopSheet } from './stop-sheet';

interface PartnerActionsProps {
	/** Must not have ended. */
	readonly link: PartnerLink;
	readonly onEnd: (isCounted: boolean) => void;
}

export function PartnerActions({ link, onEnd }: PartnerActionsProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const formatter = useFormatter();
	const showDialog = useShowDialog();
	const [sheetName, setSheetName] = useState<'stop' | 'new-phone'>();
	const formerLinks = useReplaceableLinks(link.topicId, link.person).filter(
		({ createdAt }) => createdAt <= link.createdAt,
	);
	const isInvited = link.state === 'invited';
	const closeSheet = (): void => setSheetName(undefined);

	const replaceAction = useAsyncAction(
		async (formerLink: PartnerLink) => {
			const { name } = formerLink;
			const entries = getTopicEntryList(
				services.journal.store.getState(),
				link.topicId,
			).getAll();
			const isConfirmed = await showDialog({
				title: t`Is this ${name}’s new phone?`,
				description: describeReplacement(formatter, entries, formerLink, link),
				confirmLabel: t`Replace the old one`,
			});
			if (isConfirmed) await confirmNewPhone(services, link.id, formerLink.id);
		},
		t`Couldn’t replace the phone`,
	);

	function confirmStop(isCounted: boolean): void {
		closeSheet();
		onEnd(isCounted);
	}

	return (
		<>
			<ListGroup>
				{formerLinks.length > 0 && (
					<ListRow
						icon={Smartphone}
						title={t`This is someone’s new phone`}
						onPress={() => setSheetName('new-phone')}
					/>
				)}
				<ListRow
					isDestructive
					icon={Unlink}
					title={isInvited ? t`Cancel the invitation` : t`Stop keeping it together`}
					hasChevron={false}
					onPress={() => (isInvited ? onEnd(link.isCounted) : setSheetName('stop'))}
				/>
			</ListGroup>
			<MenuSheet
				title={t`Whose phone does it replace?`}
				items={formerLinks.map((formerLink) => ({
					title: formerLink.name,
					icon: Smartphone,
					onPress: () => replaceAction.run(formerLink),
				}))}
				isOpen={sheetName === 'new-phone'}
				onClose={closeSheet}
			/>
			<StopSheet
				name={link.name}
				onConfirm={confirmStop}
				isOpen={sheetName === 'stop'}
				onClose={closeSheet}
			/>
		</>
	);
}
