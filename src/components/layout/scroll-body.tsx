import {
	type ComponentRef,
	type ReactNode,
	type Ref,
	useImperativeHandle,
	useRef,
	useState,
} from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FooterFade } from '@/components/ui/edge-fade';

/** Keeps a focused input's hint or error visible below it. */
const FOCUSED_INPUT_MARGIN = 56;

export interface ScrollBodyHandle {
	/** Scrolls `view`, which is among the children, to the top. */
	readonly scrollToView: (view: View) => void;
}

interface ScrollBodyProps {
	readonly ref?: Ref<ScrollBodyHandle>;
	/** Scrolls with the content, without its padding. */
	readonly banner?: ReactNode;
	/** The main buttons. They stay at the bottom, above the keyboard. */
	readonly footer?: ReactNode;
	readonly onScroll?: ScrollViewProps['onScroll'];
	readonly children: ReactNode;
}

/** A screen's scrolling content, which keeps the focused input clear of the keyboard and footer. */
export function ScrollBody({
	ref,
	banner,
	footer,
	onScroll,
	children,
}: ScrollBodyProps): ReactNode {
	const insets = useSafeAreaInsets();
	const [footerHeight, setFooterHeight] = useState(0);
	const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
	const contentRef = useRef<View>(null);

	useImperativeHandle(ref, () => ({
		scrollToView(view) {
			if (!contentRef.current) return;
			view.measureLayout(contentRef.current, (_x, y) =>
				scrollViewRef.current?.scrollTo({ y }),
			);
		},
	}));

	return (
		<>
			<KeyboardAwareScrollView
				ref={scrollViewRef}
				bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="interactive"
				onScroll={onScroll}
				style={{ flex: 1 }}
				contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : insets.bottom }}
			>
				{banner}
				<View ref={contentRef} className="grow gap-4 px-4 pb-6">
					{children}
				</View>
			</KeyboardAwareScrollView>
			{Boolean(footer) && (
				<KeyboardStickyView offset={{ opened: insets.bottom }}>
					<FooterFade />
					<View className="bg-background" style={{ paddingBottom: insets.bottom }}>
						<View
							className="gap-2 px-4 py-2"
							onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
						>
							{footer}
						</View>
					</View>
				</KeyboardStickyView>
			)}
		</>
	);
}
