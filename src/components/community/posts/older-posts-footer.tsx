import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CallErrorNotice } from '@/components/community/call-error-notice';
import { Button } from '@/components/ui/button';
import { useOlderPostsMutation } from '@/hooks/community/use-community-calls';

interface OlderPostsFooterProps {
	readonly communityId: string;
}

export function OlderPostsFooter({ communityId }: OlderPostsFooterProps): ReactNode {
	const { t } = useLingui();
	const mutation = useOlderPostsMutation(communityId);
	return (
		<View className="gap-3 pt-2">
			<CallErrorNotice error={mutation.error} />
			<Button
				variant="secondary"
				label={t`Load older posts`}
				isPending={mutation.isPending}
				onPress={() => mutation.mutate()}
			/>
		</View>
	);
}
