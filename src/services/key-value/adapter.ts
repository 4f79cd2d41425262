import { createMMKV } from 'react-native-mmkv';

import type { KeyValueService } from '.';

export function createKeyValueAdapter(): KeyValueService {
    return {
        // By default MMKV discards the whole store after a checksum error.
        openStore: (storeId) => createMMKV({ id: storeId, recoveryStrategy: 'recover-on-error' }),
    };
}
