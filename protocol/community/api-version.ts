import { z } from 'zod';

/** Each side announces its version, and uses an addition only if the other side has it. */
export const API_VERSION = 2;

/** Version 1 announces nothing. */
export const apiVersionSchema = z.coerce.number<number | string>().int().positive().catch(1);
