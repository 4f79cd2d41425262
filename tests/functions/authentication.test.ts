import { callableRequestSchemas } from '@/domain/schema';

import { createUser } from './handler-environment';

test.each(Object.keys(callableRequestSchemas))('%s refuses a signed-out caller', async (name) => {
    const { functions } = createUser();

    const request = functions[name].run({ data: { schemaVersion: 1 } });

    await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
});
