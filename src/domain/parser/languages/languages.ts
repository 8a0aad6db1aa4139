import { ENGLISH } from './english';
import { FRENCH } from './french';
import { GERMAN } from './german';
import type { Language } from './language';
import { SPANISH } from './spanish';

export const LANGUAGES: readonly Language[] = [ENGLISH, GERMAN, SPANISH, FRENCH];
