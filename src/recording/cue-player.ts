import type { Cue } from '@/domain/guidance';
import { type CueContext, formatCue } from '@/locale/cues';
import type { Services } from '@/services';
import type { HapticPattern } from '@/services/haptics';

import type { CuePreferences } from './types';

const SPEECH_TIMEOUT_MS = 15_000;

/** `maxDelayMs` is the time for which a cue can wait in the queue before it is stale. */
const CUE_SETTINGS: Record<Cue['type'], { hapticPattern: HapticPattern; maxDelayMs: number }> = {
    segmentStart: { hapticPattern: 'success', maxDelayMs: 20_000 },
    segmentEnding: { hapticPattern: 'impact', maxDelayMs: 3000 },
    paceAlert: { hapticPattern: 'warning', maxDelayMs: 8000 },
    completion: { hapticPattern: 'success', maxDelayMs: 30_000 },
    split: { hapticPattern: 'impact', maxDelayMs: 30_000 },
};

export type RecordingContext = Omit<CueContext, 'units'>;

interface QueuedCue {
    type: Cue['type'];
    text: string;
    expiryTimeMs: number;
}

function isCueEnabled(cue: Cue, preferences: CuePreferences): boolean {
    if (cue.type === 'split') {
        return preferences.splitAnnouncements && cue.units === preferences.units;
    }
    return cue.type === 'paceAlert' ? preferences.paceAlerts : preferences.segmentCues;
}

/** Speaks cues one at a time, in order. It has no timers, and no method throws. */
export class CuePlayer {
    private queue: QueuedCue[] = [];
    private speech: { controller: AbortController; deadlineMs: number } | null = null;

    constructor(
        private readonly services: Pick<Services, 'audio' | 'clock' | 'haptics'>,
        private readonly getPreferences: () => CuePreferences,
    ) {}

    /** Also applies the speech timeout, so call it regularly, even if `cues` is empty. */
    playCues(cues: Cue[], context: RecordingContext): void {
        for (const cue of cues) {
            try {
                this.enqueueCue(cue, context);
            } catch (error) {
                console.warn(`Cue of type "${cue.type}" failed`, error);
            }
        }
        this.advanceQueue();
    }

    /** Stops the current cue and drops the queued ones. */
    cancelCues(): void {
        this.queue = [];
        this.abortSpeech();
    }

    private enqueueCue(cue: Cue, context: RecordingContext): void {
        if (cue.type === 'segmentStart' || cue.type === 'completion') {
            // Every other queued cue concerns a segment that has ended.
            this.queue = this.queue.filter(({ type }) => type === 'split');
        }
        const preferences = this.getPreferences();
        if (!isCueEnabled(cue, preferences)) return;

        const { hapticPattern, maxDelayMs } = CUE_SETTINGS[cue.type];
        this.queue.push({
            type: cue.type,
            text: formatCue(cue, { ...context, units: preferences.units }),
            expiryTimeMs: this.services.clock.getMonotonicTimeMs() + maxDelayMs,
        });
        if (preferences.cueHaptics) this.services.haptics.playPattern(hapticPattern);
    }

    private advanceQueue(): void {
        const nowMs = this.services.clock.getMonotonicTimeMs();
        if (this.speech !== null && nowMs < this.speech.deadlineMs) return;

        this.abortSpeech();
        this.queue = this.queue.filter(({ expiryTimeMs }) => nowMs <= expiryTimeMs);
        const cue = this.queue.shift();
        if (cue !== undefined) void this.speakCue(cue, nowMs + SPEECH_TIMEOUT_MS);
    }

    private async speakCue({ type, text }: QueuedCue, deadlineMs: number): Promise<void> {
        const controller = new AbortController();
        this.speech = { controller, deadlineMs };
        try {
            await this.services.audio.speakText(text, { signal: controller.signal });
        } catch (error) {
            console.warn(`speakText failed for a cue of type "${type}"`, error);
        }
        if (controller.signal.aborted) return;

        this.speech = null;
        this.advanceQueue();
    }

    private abortSpeech(): void {
        this.speech?.controller.abort();
        this.speech = null;
    }
}
