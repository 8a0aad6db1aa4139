import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { cn } from 'tailwind-variants';

import { Text } from '@/components/ui/text';
import { MINUTE_MS } from '@/domain/time';
import type { KeyRollover } from '@/hooks/entry-editor/use-key-rollover';

/** Leaves space for the note above the keyboard. */
export const MAX_KEY_FONT_SCALE = 1.4;

interface CharacterKeyProps {
	readonly character: string;
	readonly rollover: KeyRollover;
}

/** A Pressable would drop the second of two overlapping touches: React Native has one responder. */
function CharacterKey({ character, rollover }: CharacterKeyProps): ReactNode {
	const [isPressed, setIsPressed] = useState(false);
	const tapGesture = Gesture.Tap()
		.withTestId(`key-${character}`)
		.runOnJS(true)
		.maxDuration(MINUTE_MS)
		// A fast thumb often slides off a key this narrow.
		.shouldCancelWhenOutside(false)
		.onBegin(() => {
			setIsPressed(true);
			rollover.beginKey(character);
		})
		.onFinalize((_event, isTap) => {
			setIsPressed(false);
			rollover.endKey(character, isTap);
		});

	function activateKey(): void {
		rollover.beginKey(character);
		rollover.endKey(character, true);
	}

	return (
		<GestureDetector gesture={tapGesture}>
			<View
				accessible
				role="button"
				accessibilityActions={[{ name: 'activate' }]}
				onAccessibilityAction={activateKey}
				className={cn('flex-1 p-[3px]', isPressed && 'opacity-60')}
			>
				<View className="h-11 items-center justify-center rounded-lg bg-default">
					<Text variant="heading" maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}>
						{character}
					</Text>
				</View>
			</View>
		</GestureDetector>
	);
}

interface KeyRowProps extends Pick<CharacterKeyProps, 'rollover'> {
	readonly characters: readonly string[];
}

export function KeyRow({ characters, rollover }: KeyRowProps): ReactNode {
	return (
		<View className="flex-row">
			{characters.map((character) => (
				<CharacterKey key={character} character={character} rollover={rollover} />
			))}
		</View>
	);
}
