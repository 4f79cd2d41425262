import type { StoreApi } from 'zustand/vanilla';

import { createDefaultSettings, getSettings } from '@/crud/settings';
import type { RecorderState } from '@/recording';
import type { Services } from '@/services';
import type { LiveActivityService } from '@/services/live-activity';
import { combineSubscriptions, type Unsubscribe } from '@/services/listeners';
import { TaskRunner } from '@/services/task-runner';
import { createActivityContent, type ActivitySnapshot } from '@/widgets/activity-content';

import type { AppState } from './app-runtime';

/** For distance and pace. The system advances the timers between updates. */
const METRIC_INTERVAL_MS = 10_000;
/** Renews the stale date during a pause, and while no samples arrive. */
const HEARTBEAT_INTERVAL_MS = 45_000;
const STALE_TIMEOUT_MS = 120_000;

interface LiveActivityDependencies {
    /** `null` on platforms without Live Activities. */
    liveActivity: LiveActivityService | null;
    services: Pick<Services, 'clock' | 'system'>;
    store: StoreApi<AppState>;
}

/** Includes the countdown, because an activity cannot start once the user has locked the phone. */
function createSnapshot(
    { recording, countdown }: RecorderState,
    timeMs: number,
): ActivitySnapshot | null {
    if (recording) {
        const { status } = recording;
        return status === 'interrupted' ? null : { ...recording, status, timeMs };
    }
    if (!countdown) return null;
    return {
        timeMs,
        type: countdown.options.type,
        status: 'starting',
        stats: { distanceM: 0, durationSec: 0, movingSec: 0 },
        currentSpeedMps: null,
        hasGpsSignal: true,
        guidance: null,
    };
}

function hasStateChanged(
    previous: ActivitySnapshot | null,
    next: ActivitySnapshot | null,
): boolean {
    return (
        previous?.status !== next?.status ||
        previous?.hasGpsSignal !== next?.hasGpsSignal ||
        previous?.guidance?.segmentIndex !== next?.guidance?.segmentIndex
    );
}

/**
 * Shows the recording as a Live Activity. The recorder's listener only queues the work, so a
 * failure cannot reach the recorder.
 */
export function startLiveActivity({
    liveActivity,
    services: { clock, system },
    store,
}: LiveActivityDependencies): Unsubscribe {
    if (!liveActivity) return () => {};

    const service = liveActivity;
    const runner = new TaskRunner('publishSnapshot');
    let snapshot: ActivitySnapshot | null = null;
    let lastUpdateMs = 0;
    let hasRequestedStart = false;
    let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;
    let unwatchRecorder: Unsubscribe | undefined;

    async function publishSnapshot(): Promise<void> {
        clearTimeout(heartbeatTimer);
        const { session } = store.getState();
        if (!snapshot || !session) {
            hasRequestedStart = false;
            return service.endActivity();
        }

        heartbeatTimer = setTimeout(queueUpdate, HEARTBEAT_INTERVAL_MS);
        const { units } = getSettings(session) ?? createDefaultSettings();
        const content = createActivityContent(snapshot, units);
        const staleAtMs = clock.getWallTimeMs() + STALE_TIMEOUT_MS;
        if (hasRequestedStart) return service.updateActivity(content, staleAtMs);
        hasRequestedStart = true;
        return service.startActivity(content, staleAtMs);
    }

    function queueUpdate(): void {
        lastUpdateMs = clock.getMonotonicTimeMs();
        void runner.queueRun(publishSnapshot);
    }

    function handleRecorderState(state: RecorderState): void {
        const previous = snapshot;
        snapshot = createSnapshot(state, clock.getWallTimeMs());
        const areMetricsDue =
            snapshot?.status === 'recording' &&
            clock.getMonotonicTimeMs() - lastUpdateMs >= METRIC_INTERVAL_MS;
        if (areMetricsDue || hasStateChanged(previous, snapshot)) queueUpdate();
    }

    /** Without a recording, its update ends an activity that a terminated process left. */
    function watchRecorder(): void {
        const recorderStore = store.getState().session?.recorder.store;
        unwatchRecorder?.();
        unwatchRecorder = recorderStore?.subscribe(handleRecorderState);
        snapshot = recorderStore
            ? createSnapshot(recorderStore.getState(), clock.getWallTimeMs())
            : null;
        queueUpdate();
    }

    /** Repeats a failed start or end, and replaces an activity that iOS ended after 8 hours. */
    function reconcileActivity(): void {
        hasRequestedStart = false;
        queueUpdate();
    }

    watchRecorder();

    return combineSubscriptions(
        system.watchForeground(reconcileActivity),
        store.subscribe(({ session }, previous) => {
            if (session !== previous.session) watchRecorder();
        }),
        () => {
            unwatchRecorder?.();
            clearTimeout(heartbeatTimer);
            snapshot = null;
        },
    );
}
