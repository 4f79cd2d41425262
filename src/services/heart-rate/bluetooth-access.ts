import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import BleManager, { BleState } from 'react-native-ble-manager';

import type { BluetoothStatus } from '.';

const ANDROID_12_API_LEVEL = 31;

const STATUS_BY_STATE: Partial<Record<BleState, BluetoothStatus>> = {
    [BleState.On]: 'ready',
    [BleState.Unauthorized]: 'denied',
    [BleState.Unsupported]: 'unsupported',
};

let managerStart: Promise<void> | null = null;

/** Empty on iOS, which prompts when the manager starts. */
function getRuntimePermissions(): Permission[] {
    if (Platform.OS !== 'android') return [];

    const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
        PermissionsAndroid.PERMISSIONS;
    return Platform.Version >= ANDROID_12_API_LEVEL
        ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
        : [ACCESS_FINE_LOCATION];
}

async function hasRuntimePermissions(): Promise<boolean> {
    const results = await Promise.all(
        getRuntimePermissions().map((permission) => PermissionsAndroid.check(permission)),
    );
    return results.every(Boolean);
}

/** iOS reports `unknown` until the manager has started and the user has answered the prompt. */
function waitForKnownState(): Promise<BleState> {
    return new Promise((resolve) => {
        const handleState = (state: BleState): void => {
            if (state === BleState.Unknown) return;
            subscription.remove();
            resolve(state);
        };
        const subscription = BleManager.onDidUpdateState(({ state }) => handleState(state));
        void BleManager.checkState().then(handleState);
    });
}

/** Starts the manager on first use, not at launch, because starting it prompts on iOS. */
export async function getBluetoothStatus(): Promise<BluetoothStatus> {
    if (!(await hasRuntimePermissions())) return 'denied';

    try {
        managerStart ??= BleManager.start({ showAlert: false });
        await managerStart;
    } catch {
        return 'unsupported';
    }
    return STATUS_BY_STATE[await waitForKnownState()] ?? 'off';
}

export async function requestBluetoothAccess(): Promise<BluetoothStatus> {
    if (!(await hasRuntimePermissions())) {
        await PermissionsAndroid.requestMultiple(getRuntimePermissions());
    }
    return getBluetoothStatus();
}
