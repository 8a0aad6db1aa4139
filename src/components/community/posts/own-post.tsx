import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { EntryFigures } from '@/components/entry/entry-figures';
import { navigateBack } from '@/components/layout/navigate-back';
import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { CommunityPost } from '@/domain/community/post';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useJournal } from '@/hooks/use-journal';
import { getIdentity } from '@/stores/selectors';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { PostHeading } from './post-heading';
import { ReplyThread } from './reply-thread';

interface OwnPostProps {
	readonly post: CommunityPost;
	readonly topic: TopicSnapshot;
}

/** A post of the user's whose entry is deleted or no longer shared, with its replies. */
export function OwnPost({ post, topic }: OwnPostProps): ReactNode {
	const { t } = useLingui();
	const { measuredAt, values, note } = post.payload;
	const { displayName } = useJournal(getIdentity);
	const currentTime = useCurrentTime();

	return (
		<Screen>
			<TopBar />
			<ScrollBody>
				<PageTitle title={t`Your post`} />
				<Card className="gap-3 p-4">
					<PostHeading
						authorKey={post.authorKey}
						authorName={displayName}
						topic={topic}
						measuredAt={measuredAt}
						currentTime={currentTime}
					/>
					<EntryFigures topic={topic} values={values} />
					{note !== undefined && (
						<Text selectable variant="smallNote" tone="muted">
							{note}
						</Text>
					)}
				</Card>
				<Notice
					icon={Info}
				>{t`Members still see this copy. Changes in your journal no longer reach it.`}</Notice>
				<ReplyThread
					communityId={post.communityId}
					postId={post.recordId}
					ownEntryId={post.entryId}
					onPostRemoved={navigateBack}
				/>
			</ScrollBody>
		</Screen>
	);
}
