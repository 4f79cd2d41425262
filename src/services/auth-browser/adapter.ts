import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowserService } from '.';

export function createAuthBrowserAdapter(): AuthBrowserService {
    return {
        async openAuthorization(url, redirectUri) {
            const result = await openAuthSessionAsync(url, redirectUri);
            return result.type === 'success' ? result.url : null;
        },
    };
}
