// Writes the payloads that the phone encodes, for the Swift tests to decode.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createPhonePayloads } from '@/domain/watch/test-support';

writeFileSync(
    path.join(__dirname, '../tests/watch/fixtures/phone-payloads.json'),
    `${JSON.stringify(createPhonePayloads(), null, 4)}\n`,
);
