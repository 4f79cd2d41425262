import { z } from 'zod';

import type { StoredFormat } from './typed-storage';

/** Present if the server refused the last request for a coach note, by workout id. */
export const coachNoteRefusalFormat: StoredFormat<true> = {
    name: 'coachNoteRefusal',
    version: 1,
    schema: z.literal(true),
};
