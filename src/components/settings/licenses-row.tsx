import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactNode, useState } from 'react';

import { SeparatedList } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';

import licenses from './licenses.json';

export function LicensesRow(): ReactNode {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<ListRow
				icon={ScrollText}
				title="Open-source licences"
				onPress={() => setIsOpen(true)}
			/>
			<Sheet
				title="Open-source licences"
				description="Tare is built on these libraries and fonts."
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
			>
				<SeparatedList>
					{licenses.map(({ name, license, copyright }) => (
						<ListRow
							key={name}
							title={name}
							description={copyright ? `${license} · ${copyright}` : license}
						/>
					))}
				</SeparatedList>
			</Sheet>
		</>
	);
}
