import { hasActiveEntitlement } from '@/crud/subscription';
import { createWatchAccount } from '@/crud/watch';
import { encodeTrack } from '@/domain/track';
import { getToday } from '@/services/clock';
import type { AppRuntime } from '@/session';
import { updateDevicePreferences } from '@/storage/device-preferences';

import { type DevSettings, devSettingsSchema, type DevState, watchStore } from './dev-state';
import { disposeRuntime } from './dispose-runtime';
import type { EmulatorPorts } from './emulator-settings';
import type { FakeServices } from './fake-services';
import { generateSessionTrack } from './seed/generate-session-track';
import type { Simulator } from './simulation/simulator';
import { parseTrackFile } from './simulation/track-file';
import { TEST_LOGINS, TEST_PASSWORD, type TestLoginKey } from './test-logins';

const WATCH_TRACK_SEED = 7;

declare global {
    var unwearyDev: DevControls;
    /** Set by a browser test, before the app loads, if its emulators are not on the default ports. */
    var unwearyEmulatorPorts: EmulatorPorts | undefined;
}

export interface WatchDeliveryOptions {
    /** If false, the watch recorded it without an account. Defaults to true. */
    hasUserId?: boolean;
    /** If true, it follows today's plan workout. */
    isPlanWorkout?: boolean;
}

/** The actions of the dev panel. Browser tests call them through `globalThis.unwearyDev`. */
export class DevControls {
    /** False on a phone, where the app uses the real health store and Bluetooth. */
    readonly hasFakeSensors: boolean;

    constructor(
        readonly state: DevState,
        readonly runtime: AppRuntime,
        private readonly fakes: FakeServices,
        private readonly simulator: Simulator,
    ) {
        this.hasFakeSensors = runtime.services.heartRate === fakes.heartRate;
        // A shared store account would let only the first login subscribe.
        watchStore(runtime.store, ({ session }) => {
            if (session) fakes.billing.storeAccountId = session.userId;
        });
    }

    /** Throws for an unknown key or an invalid value. */
    updateSettings(patch: Partial<DevSettings>): void {
        this.state.settings.setState((settings) =>
            devSettingsSchema.parse({ ...settings, ...patch }),
        );
    }

    /** Also skips the permission prompts of onboarding, so that the app opens on Home. */
    async signIn(loginKey: TestLoginKey): Promise<void> {
        await this.runtime.auth.signInWithEmail(TEST_LOGINS[loginKey].email, TEST_PASSWORD);

        const { locationPermission, healthPermission } = this.state.settings.getState();
        if (locationPermission === 'undetermined')
            this.updateSettings({ locationPermission: 'granted' });
        if (healthPermission === 'undetermined')
            this.updateSettings({ healthPermission: 'granted' });
        updateDevicePreferences(this.runtime.deviceStorage, { hasSeenPermissionPrompts: true });
    }

    signOut(): Promise<void> {
        return this.runtime.signOut();
    }

    /** Browser tests call it before they close a page. */
    disposeRuntime(): Promise<void> {
        return disposeRuntime(this.runtime);
    }

    approvePendingPurchase(): void {
        this.fakes.billing.approvePendingPurchase();
    }

    /** Ends the subscription of the signed-in account at `expiresAtMs`, by default now. */
    lapseSubscription(expiresAtMs?: number): void {
        const { session } = this.runtime.store.getState();
        if (!session || !hasActiveEntitlement(session)) {
            throw new Error('Sign in as a subscriber first.');
        }
        this.fakes.billing.lapseSubscription(expiresAtMs);
    }

    /** Returns the id of the workout. */
    deliverWatchWorkout({ hasUserId = true, isPlanWorkout }: WatchDeliveryOptions = {}): string {
        const { session } = this.runtime.store.getState();
        if (!session) throw new Error('Sign in first.');
        const { watch, clock } = this.fakes;
        const userId = hasUserId ? session.userId : null;
        if (!isPlanWorkout) return watch.deliverWorkout({ userId });

        const { planWorkouts } = createWatchAccount(session);
        const planWorkout = planWorkouts.find(({ date }) => date === getToday(clock));
        if (!planWorkout) throw new Error('This account has no plan workout left today.');
        return watch.deliverWorkout({
            userId,
            planWorkoutId: planWorkout.id,
            type: planWorkout.sport,
            track: generateSessionTrack(planWorkout.segments, WATCH_TRACK_SEED),
        });
    }

    /** Makes the fake heart-rate sensor reachable, and pairs it. */
    pairSensor(): Promise<void> {
        this.updateSettings({ bluetoothStatus: 'ready', isSensorInRange: true });
        return this.runtime.heartRateMonitor.pairSensor(this.fakes.heartRate.sensors[0]);
    }

    /** Each later recording replays the track in `text`, the JSON of a track file. */
    async loadTrackFile(name: string, text: string): Promise<void> {
        this.assertNotRecording();
        const track = parseTrackFile(text);
        this.state.trackFile.setState({ file: { name, encodedTrack: encodeTrack(track) } });

        const hasHeartRate = track.points.some(({ hr }) => hr !== null);
        if (hasHeartRate && this.hasFakeSensors) await this.pairSensor();
    }

    unloadTrackFile(): void {
        this.assertNotRecording();
        this.state.trackFile.setState({ file: null });
    }

    setLocationSimulated(isLocationSimulated: boolean): void {
        this.assertNotRecording();
        this.updateSettings({ isLocationSimulated });
    }

    /** Stops the fake video recorder at `progress`, from 0 to 1. */
    holdVideoAt(progress: number): void {
        this.fakes.video.holdProgress = progress;
    }

    skipTime(durationSec: number): void {
        this.simulator.skipTime(durationSec);
    }

    /** Moves the fake clock to noon of the next plan workout's day. */
    skipToNextPlanWorkout(): void {
        this.assertNotRecording();
        const { session } = this.runtime.store.getState();
        const planWorkout = session && createWatchAccount(session).planWorkouts.at(0);
        if (!planWorkout) throw new Error('This account has no plan workout in the next 14 days.');
        this.fakes.clock.setWallTime(new Date(`${planWorkout.date}T12:00`).getTime());
        this.fakes.system.emitForeground();
    }

    /** Sets the fake clock back to the real time. */
    resetClock(): void {
        this.assertNotRecording();
        this.simulator.resetClock();
    }

    private assertNotRecording(): void {
        if (this.runtime.store.getState().session?.recorder.store.getState().recording) {
            throw new Error('Finish or discard the recording first.');
        }
    }
}
