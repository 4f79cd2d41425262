import type { Services } from '@/services';

import { FakeAudio } from './fakeAudio';
import { FakeAuthBrowser } from './fakeAuthBrowser';
import { FakeBilling } from './fakeBilling';
import { FakeClock } from './fakeClock';
import { FakeFiles } from './fakeFiles';
import { FakeHaptics } from './fakeHaptics';
import { FakeHealth } from './fakeHealth';
import { FakeHeartRate } from './fakeHeartRate';
import { FakeImagePicker } from './fakeImagePicker';
import { FakeKeyValue } from './fakeKeyValue';
import { FakeLiveActivity } from './fakeLiveActivity';
import { FakeLocation } from './fakeLocation';
import { FakeNetwork } from './fakeNetwork';
import { FakeNotifications } from './fakeNotifications';
import { FakePickerDialog } from './fakePickerDialog';
import { FakeSharing } from './fakeSharing';
import { FakeSystem } from './fakeSystem';
import { FakeVideo } from './fakeVideo';
import { FakeWatch } from './fakeWatch';
import { FakeWidgets } from './fakeWidgets';

export interface FakeServices extends Services {
    audio: FakeAudio;
    authBrowser: FakeAuthBrowser;
    billing: FakeBilling;
    clock: FakeClock;
    dateTimePicker: FakePickerDialog;
    files: FakeFiles;
    haptics: FakeHaptics;
    health: FakeHealth;
    heartRate: FakeHeartRate;
    imagePicker: FakeImagePicker;
    keyValue: FakeKeyValue;
    liveActivity: FakeLiveActivity;
    location: FakeLocation;
    network: FakeNetwork;
    notifications: FakeNotifications;
    sharing: FakeSharing;
    system: FakeSystem;
    video: FakeVideo;
    watch: FakeWatch;
    widgets: FakeWidgets;
}

/** `appleAuth` is null because FakeAppleAuth imports React Native, which Node cannot load. */
export function createFakeServices(): FakeServices {
    const clock = new FakeClock();
    return {
        appleAuth: null,
        audio: new FakeAudio(),
        authBrowser: new FakeAuthBrowser(),
        billing: new FakeBilling(clock),
        clock,
        dateTimePicker: new FakePickerDialog(),
        files: new FakeFiles(),
        haptics: new FakeHaptics(),
        health: new FakeHealth(),
        heartRate: new FakeHeartRate(),
        imagePicker: new FakeImagePicker(),
        keyValue: new FakeKeyValue(),
        liveActivity: new FakeLiveActivity(),
        location: new FakeLocation(),
        network: new FakeNetwork(),
        notifications: new FakeNotifications(),
        sharing: new FakeSharing(),
        system: new FakeSystem(),
        video: new FakeVideo(),
        watch: new FakeWatch(clock),
        widgets: new FakeWidgets(),
    };
}
