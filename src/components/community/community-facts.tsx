import { useLingui } from '@lingui/react/macro';
import Image from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeMediaNotice } from '@/components/sharing/sharing-text';
import { SeparatedList } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import type { CommunityDetails } from '@tare/protocol/community/invitation';
import { getOriginHost } from '@tare/protocol/community/origin';

interface CommunityFactsProps {
	readonly origin: string;
	readonly details: CommunityDetails;
	/** A further row. */
	readonly children?: ReactNode;
}

/** A service's host, description and notices, below the title of a sheet. */
export function CommunityFacts({ origin, details, children }: CommunityFactsProps): ReactNode {
	const formatter = useFormatter();
	const { t } = useLingui();
	return (
		<>
			<View className="-mx-1 -mt-3">
				<Notice icon={origin.startsWith('https:') ? Lock : Server}>
					{getOriginHost(origin)}
				</Notice>
			</View>
			{details.description !== '' && <Text variant="note">{details.description}</Text>}
			<SeparatedList>
				<ListRow
					icon={Image}
					title={t`Photos travel by link`}
					description={describeMediaNotice(formatter, details.mediaNotice)}
				/>
				<ListRow
					icon={Server}
					title={t`Run by its organiser`}
					description={t`It keeps your name and what you post there.`}
				/>
				{children}
			</SeparatedList>
		</>
	);
}
