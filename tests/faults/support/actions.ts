/**
 * Each action calls the app as a screen or a device does, and tells the model what to expect. An
 * outcome is confirmed only if the call returns in a process that has not crashed.
 */
import { claimWatchWorkout } from '@/crud/watch';
import { deleteWorkout, updateWorkout } from '@/crud/workout';

import { createTrack } from '../../support/tracks';

const WATCH_TRACK = createTrack([{ durationSec: 60, speedMps: 3 }]);
/** Longer than the request timeout, the longest retry delay and the recorder's relaunch gap. */
const IDLE_DURATION_MS = 61_000;

function selectItem(items, index) {
    return items[index % items.length];
}

/** Starts or resumes a recording, and moves. */
export async function extendRecording({ phone, model }) {
    const { recorder, userId } = phone.session;
    if (phone.recording) await recorder.resumeRecording();
    else await recorder.startRecording({ type: 'run' });
    // Resume completes an interrupted save instead of recording.
    if (!phone.recording) return;

    const expected = model.addWorkout(phone.recording.id, userId);
    phone.simulateMovement();
    if (!phone.keyValue.hasFaultOccurred) expected.requirePresence();
}

export async function finishRecording({ phone, model }) {
    if (!phone.recording) await extendRecording({ phone, model });
    const { recorder } = phone.session;
    recorder.refreshState();
    const { id, stats } = phone.recording;

    const { outcome } = recorder.finishRecording();
    if (outcome !== 'saved' || phone.keyValue.isTerminated) return;
    const expected = model.getWorkout(id);
    expected.confirmSave(phone);
    expected.durationSec = stats.durationSec;
}

export function discardRecording({ phone, model }) {
    if (!phone.recording) return;
    const expected = model.getWorkout(phone.recording.id);
    expected.requestDeletion();
    phone.session.recorder.discardRecording();
    if (!phone.keyValue.isTerminated) expected.confirmDeletion(phone);
}

export function editTitle({ phone, model, index }) {
    const workout = selectItem(phone.listWorkouts(), index);
    if (!workout) return;
    const title = `Edit ${++model.editCount}`;
    const expected = model.getWorkout(workout.id);
    expected.requestTitle(phone, title);
    updateWorkout(phone.session, workout.id, { title });
    if (!phone.keyValue.isTerminated) expected.confirmTitle(phone, title);
}

export function deleteListedWorkout({ phone, model, index }) {
    const workout = selectItem(phone.listWorkouts(), index);
    if (!workout) return;
    const expected = model.getWorkout(workout.id);
    expected.requestDeletion();
    deleteWorkout(phone.session, workout.id);
    if (!phone.keyValue.isTerminated) expected.confirmDeletion(phone);
}

export function deliverWatchWorkout({ phone, model, accounts, index }) {
    const { clock, watch } = phone.services;
    const userId = selectItem([null, ...accounts.map((account) => account.userId)], index);
    clock.advanceTime(IDLE_DURATION_MS);
    const id = watch.deliverWorkout({ userId, track: WATCH_TRACK });
    model.addWorkout(id, userId).requirePresence();
}

export function claimWorkout({ phone, model, index }) {
    const workout = selectItem(phone.unclaimedWorkouts, index);
    if (!workout) return;
    const { session } = phone;
    const expected = model.getWorkout(workout.workoutId);
    expected.claimantIds.add(session.userId);
    claimWatchWorkout(session, workout.workoutId);
    if (phone.keyValue.isTerminated) return;
    expected.userId ??= session.userId;
    expected.confirmSave(phone);
}

export function resendWatchWorkouts({ phone }) {
    phone.services.watch.resendWorkouts();
}

export function toggleWatchAcknowledgements({ phone }) {
    const { watch } = phone.services;
    watch.dropsAcknowledgements = !watch.dropsAcknowledgements;
}

export function dropServerAcknowledgement({ server }) {
    server.dropNextWriteResponse();
}

export function toggleNetwork({ phone }) {
    phone.setOnline(!phone.isOnline);
}

export function restartProcess({ phone }) {
    return phone.restartProcess();
}

export function switchAccount({ phone, accounts }) {
    return phone.switchAccount(accounts.find(({ userId }) => userId !== phone.session?.userId));
}

export function advanceTime({ phone, server }) {
    phone.services.clock.advanceTime(IDLE_DURATION_MS);
    server.advanceTimers(IDLE_DURATION_MS);
}
