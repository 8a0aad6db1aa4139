import { useLingui } from '@lingui/react/macro';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { useComposer } from '@/components/messages/use-composer';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { useServices } from '@/hooks/use-app';
import { createReply } from '@/services/community/post-service';

interface ReplyComposerProps {
	readonly communityId: string;
	readonly postId: string;
}

export function ReplyComposer({ communityId, postId }: ReplyComposerProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const { inputProps, errorMessage, canSend, sendDraft } = useComposer('reply', (text) =>
		createReply(services, communityId, postId, text),
	);

	return (
		<TextField
			{...inputProps}
			label={t({ message: 'Reply', context: 'Noun: a comment on a post' })}
			isLabelHidden
			placeholder={t`Write a reply`}
			hint={t`Every member can read it.`}
			errorMessage={errorMessage}

			trailing={
				<View className="self-end p-1">
					<IconButton
						variant="primary"
						icon={ArrowUp}
						accessibilityLabel={t`Send reply`}
						isDisabled={!canSend}
						onPress={sendDraft}
					/>
				</View>
			}
		/>
	);
}
