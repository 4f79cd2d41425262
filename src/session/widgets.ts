import type { StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '@/crud/account-context';
import { getActivePlan, PLAN_FORMATS } from '@/crud/plan';
import { createDefaultSettings, getSettings } from '@/crud/settings';
import { getEntitlement, hasActiveEntitlement } from '@/crud/subscription';
import { listLatestWorkouts, listWorkoutSummaries } from '@/crud/workout';
import {
    addDays,
    getLocalDate,
    getWeekStartDate,
    type LocalDate,
    resolveLocalTimeMs,
} from '@/domain/dates';
import type { Services } from '@/services';
import { getToday } from '@/services/clock';
import { combineSubscriptions, type Unsubscribe } from '@/services/listeners';
import { TaskRunner } from '@/services/task-runner';
import type { WidgetService } from '@/services/widgets';
import { entitlementFormat, settingsFormat, workoutFormat } from '@/storage/formats';
import type { StoredFormat, TypedStorage } from '@/storage/typed-storage';
import {
    type StepReading,
    stepReadingSchema,
    type WidgetAccountData,
} from '@/widgets/account-data';
import { WIDGET_KINDS, type WidgetKind, type WidgetTimeline } from '@/widgets/content';
import { TIMELINE_DAY_COUNT, TimelineBuilder } from '@/widgets/timeline';

import type { AppState } from './app-runtime';
import { watchStoredInputs } from './stored-inputs';

/** Stored because a background process cannot always read the health store. */
const stepReadingFormat: StoredFormat<StepReading> = {
    name: 'stepReading',
    version: 1,
    schema: stepReadingSchema,
};

const INPUT_FORMATS = [
    workoutFormat,
    entitlementFormat,
    settingsFormat,
    stepReadingFormat,
    ...PLAN_FORMATS,
];

interface WidgetDependencies {
    widgets: WidgetService;
    services: Pick<Services, 'clock' | 'health' | 'system'>;
    deviceStorage: TypedStorage;
    store: StoreApi<AppState>;
}

/** The number of stored values that it reads does not depend on the length of the history. */
export function readWidgetAccountData(
    account: AccountContext,
    today: LocalDate,
): WidgetAccountData {
    const { units, firstWeekday } = getSettings(account) ?? createDefaultSettings();
    return {
        units,
        firstWeekday,
        entitlement: getEntitlement(account),
        isEntitled: hasActiveEntitlement(account),
        activePlan: getActivePlan(account),
        recentWorkouts: listWorkoutSummaries(account, {
            startDate: getWeekStartDate(today, firstWeekday),
            endDate: addDays(today, TIMELINE_DAY_COUNT),
        }),
        latestWorkout: listLatestWorkouts(account, 1).at(0) ?? null,
        healthStoreName: account.services.health.storeName,
        stepReading: account.storage.tryReadValue(stepReadingFormat),
    };
}

async function readSteps({ clock, health }: WidgetDependencies['services']): Promise<StepReading> {
    const permission = await health.getStepPermission();
    if (permission === 'unavailable') return { status: 'unavailable' };
    if (permission !== 'granted') return { status: 'unauthorized' };

    const readAtMs = clock.getWallTimeMs();
    const utcOffsetMin = clock.getUtcOffsetMin(readAtMs);
    const midnightMs = resolveLocalTimeMs(getLocalDate(readAtMs, utcOffsetMin), 0, clock);
    const stepCount = await health.getStepCount(midnightMs, readAtMs);
    return { status: 'counted', stepCount, readAtMs, utcOffsetMin };
}

function serializeWidget(timeline: WidgetTimeline, kind: WidgetKind): string {
    return JSON.stringify(timeline.map((entry) => [entry.startMs, entry[kind]]));
}

/**
 * Publishes the timeline when its inputs change. Listeners only queue the work, so one batch of
 * writes causes one update, and a failure cannot reach the writer.
 */
export function startWidgets({
    widgets,
    services,
    deviceStorage,
    store,
}: WidgetDependencies): Unsubscribe {
    const { clock, system } = services;
    const runner = new TaskRunner('publishTimeline');
    const builder = new TimelineBuilder();
    let isStopped = false;
    let publishedTimeline: WidgetTimeline = [];

    function getTimeline(): WidgetTimeline {
        const { session } = store.getState();
        const today = getToday(clock);
        const account = session && readWidgetAccountData(session, today);
        return builder.buildTimeline({ today, timeZone: clock, account });
    }

    async function publishChanges(): Promise<void> {
        if (isStopped) return;
        const timeline = getTimeline();
        // iOS limits the reloads of each widget in the background.
        const changedKinds = WIDGET_KINDS.filter(
            (kind) => serializeWidget(timeline, kind) !== serializeWidget(publishedTimeline, kind),
        );
        if (changedKinds.length === 0) return;

        // After a failure the widgets' contents are unknown, so the next update publishes all.
        publishedTimeline = [];
        await widgets.publishTimeline(timeline, changedKinds);
        publishedTimeline = timeline;
    }

    function queueUpdate(): void {
        void runner.queueRun(publishChanges);
    }

    async function refreshWidgets(): Promise<void> {
        // Queued first, so that the other widgets do not wait for the health store.
        queueUpdate();
        const { session } = store.getState();
        if (!session) return;
        try {
            const reading = await readSteps(services);
            if (isStopped || store.getState().session !== session) return;
            session.storage.writeValue(stepReadingFormat, reading);
        } catch {
            // The stored reading remains. HealthKit rejects reads while the phone is locked, and
            // Health Connect rejects background reads without a separate permission.
        }
    }

    void refreshWidgets();

    return combineSubscriptions(
        watchStoredInputs({ deviceStorage, store }, INPUT_FORMATS, queueUpdate),
        system.watchForeground(() => void refreshWidgets()),
        system.watchBackground(() => void refreshWidgets()),
        widgets.registerBackgroundRefresh(async () => {
            await refreshWidgets();
            await runner.queueRun(publishChanges);
            return getTimeline();
        }),
        store.subscribe(({ session }, previous) => {
            if (session !== previous.session) void refreshWidgets();
        }),
        () => {
            isStopped = true;
        },
    );
}
