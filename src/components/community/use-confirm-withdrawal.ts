import { useWithdrawMutation } from '@/hooks/community/use-community-calls';
import { useBanner } from '@/hooks/use-banner';
import { useShowDialog } from '@/hooks/use-show-dialog';
import type { OwnRecord } from '@/services/community/post-service';

import { describeCallError } from './describe-call-error';

const DESCRIPTIONS: Readonly<Record<OwnRecord['kind'], string>> = {
	post: 'The community’s service deletes it with its photo and replies. Your journal doesn’t change. Copies that members saved remain.',
	reply: 'The community’s service deletes it. Copies that members saved remain.',
	request: 'Members can no longer answer it, and the answers on this phone are deleted.',
};

interface Withdrawal {
	readonly confirmWithdrawal: (record: OwnRecord, onWithdrawn?: () => void) => void;
	readonly isPending: boolean;
}

/** Asks before removing one of the user's records from a community, and reports a failure. */
export function useConfirmWithdrawal(communityId: string): Withdrawal {
	const showDialog = useShowDialog();
	const showBanner = useBanner();
	const mutation = useWithdrawMutation(communityId);

	async function withdrawAfterDialog(record: OwnRecord, onWithdrawn?: () => void): Promise<void> {
		const isConfirmed = await showDialog({
			title: `Remove this ${record.kind}?`,
			description: DESCRIPTIONS[record.kind],
			confirmLabel: 'Remove',
			isDestructive: true,
		});
		if (!isConfirmed) return;
		await mutation.mutateAsync(record).then(onWithdrawn, (error: unknown) =>
			showBanner({
				title: `Couldn’t remove the ${record.kind}`,
				description: describeCallError(error),
				isWarning: true,
			}),
		);
	}

	return {
		confirmWithdrawal: (record, onWithdrawn) => void withdrawAfterDialog(record, onWithdrawn),
		isPending: mutation.isPending,
	};
}
