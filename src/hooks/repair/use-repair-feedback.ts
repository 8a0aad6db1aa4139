import { useAdapters } from '@/hooks/use-app';
import { useBanner } from '@/hooks/use-banner';

/** Returns a function that confirms a finished change with a haptic and a banner. */
export function useRepairFeedback(): (title: string) => void {
	const { haptics } = useAdapters();
	const showBanner = useBanner();
	return (title) => {
		haptics.playEffect('success');
		showBanner({ title });
	};
}
