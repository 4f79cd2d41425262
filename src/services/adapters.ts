import type { Services } from '.';
import { createAppleAuthAdapter } from './apple-auth/adapter';
import { createAudioAdapter } from './audio/adapter';
import { createAuthBrowserAdapter } from './auth-browser/adapter';
import { createBillingAdapter } from './billing/adapter';
import { createClockAdapter } from './clock/adapter';
import { createDateTimePickerAdapter } from './date-time-picker/adapter';
import { createFileAdapter } from './files/adapter';
import { createHapticsAdapter } from './haptics/adapter';
import { createHealthAdapter } from './health/adapter';
import { createHeartRateAdapter } from './heart-rate/adapter';
import { createImagePickerAdapter } from './image-picker/adapter';
import { createKeyValueAdapter } from './key-value/adapter';
import { createLiveActivityAdapter } from './live-activity/adapter';
import { createLocationAdapter } from './location/adapter';
import { createNetworkAdapter } from './network/adapter';
import { createNotificationAdapter } from './notifications/adapter';
import { createSharingAdapter } from './sharing/adapter';
import { createSystemAdapter } from './system/adapter';
import { createVideoAdapter } from './video/adapter';
import { createWatchAdapter } from './watch/adapter';
import { createWidgetAdapter } from './widgets/adapter';

/** Creating an adapter shows no permission prompt. */
export function createAdapters(): Services {
    return {
        appleAuth: createAppleAuthAdapter(),
        audio: createAudioAdapter(),
        authBrowser: createAuthBrowserAdapter(),
        billing: createBillingAdapter(),
        clock: createClockAdapter(),
        dateTimePicker: createDateTimePickerAdapter(),
        files: createFileAdapter(),
        haptics: createHapticsAdapter(),
        health: createHealthAdapter(),
        heartRate: createHeartRateAdapter(),
        imagePicker: createImagePickerAdapter(),
        keyValue: createKeyValueAdapter(),
        liveActivity: createLiveActivityAdapter(),
        location: createLocationAdapter(),
        network: createNetworkAdapter(),
        notifications: createNotificationAdapter(),
        sharing: createSharingAdapter(),
        system: createSystemAdapter(),
        video: createVideoAdapter(),
        watch: createWatchAdapter(),
        widgets: createWidgetAdapter(),
    };
}
