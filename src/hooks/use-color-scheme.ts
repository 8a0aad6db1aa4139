import { useUniwind } from 'uniwind';

export function useColorScheme(): 'light' | 'dark' {
	return useUniwind().theme === 'dark' ? 'dark' : 'light';
}
