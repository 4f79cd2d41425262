import { defineString } from 'firebase-functions/params';

import type { AppStoreSettings } from './signed-data';

const rootCertificate = defineString('APP_STORE_ROOT_CERTIFICATE', {
    description: 'Apple Root CA - G3, as base64 DER on one line',
});
const bundleId = defineString('APP_STORE_BUNDLE_ID', { default: 'app.unweary' });
const environments = defineString('APP_STORE_ENVIRONMENTS', {
    description: 'Accepted environments, comma-separated; App Review and TestFlight use Sandbox',
    default: 'Production,Sandbox',
});

/** Call it in a handler: parameters have no value while the CLI loads the functions to deploy. */
export function readAppStoreSettings(): AppStoreSettings {
    return {
        rootCertificate: rootCertificate.value(),
        bundleId: bundleId.value(),
        environments: environments.value().split(/\s*,\s*/),
    };
}
