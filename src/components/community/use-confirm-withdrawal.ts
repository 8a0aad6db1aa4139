import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { useWithdrawMutation } from '@/hooks/community/use-community-calls';
import { useBanner } from '@/hooks/use-banner';
import { useFormatter } from '@/hooks/use-formatter';
import { useShowDialog } from '@/hooks/use-show-dialog';
import type { OwnRecord } from '@/services/community/post-service';

import { describeCallError } from './describe-call-error';

const MESSAGES_BY_KIND = {
	post: {
		title: msg`Remove this post?`,
		description: msg`The community’s service deletes it with its photo and replies. Your journal doesn’t change. Copies that members saved remain.`,
		failureTitle: msg`Couldn’t remove the post`,
	},
	reply: {
		title: msg`Remove this reply?`,
		description: msg`The community’s service deletes it. Copies that members saved remain.`,
		failureTitle: msg`Couldn’t remove the reply`,
	},
	request: {
		title: msg`Remove this request?`,
		description: msg`Members can no longer answer it, and the answers on this phone are deleted.`,
		failureTitle: msg`Couldn’t remove the request`,
	},
};

interface Withdrawal {
	readonly confirmWithdrawal: (record: OwnRecord, onWithdrawn?: () => void) => void;
	readonly isPending: boolean;
}

/** Asks before removing one of the user's records from a community, and reports a failure. */
export function useConfirmWithdrawal(communityId: string): Withdrawal {
	const { t } = useLingui();
	const formatter = useFormatter();
	const showDialog = useShowDialog();
	const showBanner = useBanner();
	const mutation = useWithdrawMutation(communityId);

	async function withdrawAfterDialog(record: OwnRecord, onWithdrawn?: () => void): Promise<void> {
		const { title, description, failureTitle } = MESSAGES_BY_KIND[record.kind];
		const isConfirmed = await showDialog({
			title: t(title),
			description: t(description),
			confirmLabel: t`Remove`,
			isDestructive: true,
		});
		if (!isConfirmed) return;
		await mutation.mutateAsync(record).then(onWithdrawn, (error: unknown) =>
			showBanner({
				title: t(failureTitle),
				description: describeCallError(formatter, error),
				isWarning: true,
			}),
		);
	}

	return {
		confirmWithdrawal: (record, onWithdrawn) => void withdrawAfterDialog(record, onWithdrawn),
		isPending: mutation.isPending,
	};
}
