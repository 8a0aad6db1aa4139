import type { TextInputProps, TextProps } from 'react-native';

type Props = TextProps & TextInputProps;

interface Fiber {
	readonly memoizedProps: Props | null;
	readonly return: Fiber | null;
}

/** Reads a prop that react-native-web drops, from the nearest component above `element` that has it. */
export function findReactProp<Name extends keyof Props>(
	element: Element,
	name: Name,
): Props[Name] | undefined {
	const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
	let fiber = fiberEntry?.[1] as Fiber | null | undefined;
	while (fiber && fiber.memoizedProps?.[name] === undefined) fiber = fiber.return;
	return fiber?.memoizedProps?.[name];
}
