import { decodeTrack, type TrackPoint } from '@/domain/track';
import type { Recorder, Recording } from '@/recording';

import { type DevState, watchStore } from '../dev-state';
import type { FakeServices } from '../fake-services';
import { createStreetRoute } from './street-route';
import { TrackReplay } from './track-replay';

type Reading = Omit<TrackPoint, 't'> & { speedMps?: number };

interface SimulatorDependencies {
    state: DevState;
    services: Pick<FakeServices, 'clock' | 'heartRate' | 'location'>;
    /** Returns `undefined` while no account is signed in. */
    getRecorder(): Recorder | undefined;
}

const MS_PER_SECOND = 1000;
/** A fix is dated in the middle of its second, so that clock jitter cannot change its `t`. */
const FIX_OFFSET_MS = 500;
const ROUTE_ACCURACY_M = 5;
const WEAK_SIGNAL_ACCURACY_M = 35;
const RESTING_BPM = 68;

const route = createStreetRoute({ seed: 11, lengthM: 5200, reliefM: 30 });

/**
 * Emits one fix and one heart-rate measurement for each second of the fake clock. The position
 * follows the loaded track file, or else the street route, and moves only during a recording.
 */
export class Simulator {
    private replay: TrackReplay | null = null;
    private lastFixTimeMs: number;

    constructor(private readonly dependencies: SimulatorDependencies) {
        this.lastFixTimeMs = this.getTimeMs();
        watchStore(dependencies.state.trackFile, ({ file }) => {
            this.replay = file && new TrackReplay(decodeTrack(file.encodedTrack));
        });
    }

    /** Call it every `intervalMs`. The clock gains the time that `timeScale` adds to the interval. */
    runTick(intervalMs: number): void {
        const { isLocationSimulated, timeScale } = this.dependencies.state.settings.getState();
        if (!this.getRecording()) {
            // After a suspension of the process, only a recording needs the missed fixes.
            this.lastFixTimeMs = Math.max(this.lastFixTimeMs, this.getTimeMs() - MS_PER_SECOND);
        }
        if (!isLocationSimulated) return;

        const endTimeMs = this.getTimeMs() + intervalMs * (timeScale - 1);
        while (this.isTimeScaled() && this.getNextFixTimeMs() <= endTimeMs) this.simulateSecond();
        this.simulateUntil(this.isTimeScaled() ? endTimeMs : this.getTimeMs());
    }

    /** Simulates `durationSec` at once, whatever the `timeScale`. */
    skipTime(durationSec: number): void {
        this.simulateUntil(this.getTimeMs() + durationSec * MS_PER_SECOND);
    }

    resetClock(): void {
        const { services, state } = this.dependencies;
        services.clock.setWallTime(this.getTimeMs() - state.progress.getState().clockOffsetMs);
        state.progress.setState({ clockOffsetMs: 0 });
        this.lastFixTimeMs = this.getTimeMs();
    }

    private simulateUntil(endTimeMs: number): void {
        while (this.getNextFixTimeMs() <= endTimeMs) this.simulateSecond();
        this.advanceClockTo(endTimeMs);
    }

    private simulateSecond(): void {
        this.lastFixTimeMs = this.getNextFixTimeMs();
        this.advanceClockTo(this.lastFixTimeMs);

        if (!this.getRecording()) {
            this.emitReading({
                ...(this.replay?.firstPoint ?? route.getPosition(0)),
                hr: RESTING_BPM,
            });
        } else if (this.replay) {
            this.followTrack(this.replay, this.getLastFixSec());
        } else {
            this.followRoute(this.getLastFixSec());
        }
    }

    private followTrack(replay: TrackReplay, t: number): void {
        const recorder = this.dependencies.getRecorder();
        const point = replay.getPoint(t);

        if (replay.isPaused(t - 1) && !replay.isPaused(t)) void recorder?.resumeRecording();
        if (point) this.emitReading(point);
        if (!replay.isPaused(t - 1) && replay.isPaused(t)) recorder?.pauseRecording();
        if (t === replay.lastPoint.t) this.dependencies.state.settings.setState({ timeScale: 1 });
    }

    private followRoute(t: number): void {
        const { progress, settings } = this.dependencies.state;
        const { speedMps, heartRateBpm } = settings.getState();
        const stepM = this.getRecording()?.status === 'recording' ? speedMps : 0;
        const routeDistanceM = t === 0 ? 0 : progress.getState().routeDistanceM + stepM;

        progress.setState({ routeDistanceM });
        this.emitReading({
            ...route.getPosition(routeDistanceM),
            hr: heartRateBpm,
            accuracyM: ROUTE_ACCURACY_M,
            speedMps: stepM,
        });
    }

    private emitReading({ lat, lng, altM, hr, accuracyM, speedMps }: Reading): void {
        const { services, state } = this.dependencies;
        const { gpsSignal } = state.settings.getState();
        if (hr !== null) services.heartRate.emitMeasurement(hr);
        if (gpsSignal === 'none') return;

        services.location.emitSamples([
            {
                timestampMs: this.lastFixTimeMs,
                lat,
                lng,
                altM,
                accuracyM: gpsSignal === 'weak' ? WEAK_SIGNAL_ACCURACY_M : (accuracyM ?? null),
                speedMps,
            },
        ]);
    }

    private advanceClockTo(timeMs: number): void {
        const { services, state } = this.dependencies;
        const durationMs = timeMs - this.getTimeMs();
        if (durationMs <= 0) return;

        services.clock.advanceTime(durationMs);
        state.progress.setState(({ clockOffsetMs }) => ({
            clockOffsetMs: clockOffsetMs + durationMs,
        }));
    }

    /** A pause of the track file passes at `timeScale`; a pause by the user, in real time. */
    private isTimeScaled(): boolean {
        if (this.dependencies.state.settings.getState().timeScale === 1) return false;

        const status = this.getRecording()?.status;
        const isTrackPaused = this.replay?.isPaused(this.getLastFixSec()) ?? false;
        return status === 'recording' || (status === 'paused' && isTrackPaused);
    }

    private getNextFixTimeMs(): number {
        const nextFixSec = Math.max(0, this.getLastFixSec() + 1);
        return this.getOriginTimeMs() + nextFixSec * MS_PER_SECOND + FIX_OFFSET_MS;
    }

    private getLastFixSec(): number {
        return Math.floor(
            (this.lastFixTimeMs - this.getOriginTimeMs() - FIX_OFFSET_MS) / MS_PER_SECOND,
        );
    }

    private getOriginTimeMs(): number {
        return this.getRecording()?.startedAt ?? 0;
    }

    private getTimeMs(): number {
        return this.dependencies.services.clock.getWallTimeMs();
    }

    private getRecording(): Recording | null {
        return this.dependencies.getRecorder()?.store.getState().recording ?? null;
    }
}
