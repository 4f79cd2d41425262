import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { PlanWorkout } from '@/domain/schema';
import type { AppRuntime } from '@/session';

import {
    createTestDevice,
    launchApp,
    signUpAthlete,
    simulateMovement,
    type TestDevice,
} from './render-app';
import { startPlan, subscribeAthlete } from './subscription';

type Name = string | RegExp;

export async function pressButton(name: Name) {
    fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressTab(name: Name) {
    fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function selectOption(name: Name) {
    fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function toggleSwitch(name: Name) {
    fireEvent.press(await screen.findByRole('switch', { name }));
}

export async function enterText(label: string, text: string) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function waitForUpload(runtime: AppRuntime) {
    return waitFor(() =>
        expect(runtime.store.getState().session?.syncStore.getState().pendingCount).toBe(0),
    );
}

/** Opens Home on a new device with a new account. */
export async function launchSignedIn(options?: Parameters<typeof signUpAthlete>[1]) {
    const device = createTestDevice();
    const athlete = await signUpAthlete(device, options);
    const runtime = await launchApp(device);
    await screen.findByRole('heading', { name: 'Today' });
    return { device, athlete, runtime };
}

/** Starts on Welcome. */
export async function submitSignIn({ email, password }: { email: string; password: string }) {
    await pressButton('Continue with email');
    await pressButton('I already have an account');
    await enterText('Email', email);
    await enterText('Password', password);
    await pressButton('Sign in');
}

export async function openSettings() {
    await pressTab('You');
    await pressButton('Settings');
}

export async function startRecording(type = 'Run') {
    await pressTab('Record');
    await selectOption(type);
    await pressButton('Start');
    await pressButton('Start now');
    await screen.findByRole('button', { name: 'Pause' });
}

export async function finishRecording() {
    await pressButton('Pause');
    await pressButton('Finish');
}

/** Starts on a tab and ends on Summary, or on the scripture after a plan workout. */
export async function recordWorkout(
    device: TestDevice,
    { type = 'Run', ...movement }: Parameters<typeof simulateMovement>[1] & { type?: string },
) {
    await startRecording(type);
    simulateMovement(device, movement);
    await finishRecording();
    await screen.findByRole('button', { name: /More actions|See my workout/ });
}

/** Starts on Summary. */
export async function deleteOpenWorkout() {
    await pressButton('More actions');
    await pressButton('Delete workout');
    await pressButton('Delete for good');
}

/**
 * Opens Home for a subscriber at noon UTC on Wednesday 2055-01-06. The server uses the real clock
 * and skips past sessions, so a plan with fixed dates must be in the future.
 */
export async function launchSubscriber() {
    const device = createTestDevice();
    device.clock.setWallTime(Date.parse('2055-01-06T12:00Z'));
    await signUpAthlete(device, { units: 'km' });
    const runtime = await launchApp(device);
    await subscribeAthlete(runtime);
    return { device, runtime };
}

/** Opens Home on the day of the first session of Faster 10K that satisfies `predicate`. */
export async function launchOnPlanDay(predicate: (planWorkout: PlanWorkout) => boolean) {
    const { device, runtime } = await launchSubscriber();
    const { planWorkouts } = await startPlan(runtime, {
        templateKey: 'faster-10k',
        fitnessInput: { recent5kSec: 1800 },
        daysPerWeek: 4,
        longDay: 6,
        startDate: '2055-01-06',
    });
    const planWorkout = planWorkouts.find(predicate);
    device.clock.setWallTime(Date.parse(`${planWorkout.date}T12:00Z`));
    act(() => device.system.emitForeground());
    return { device, planWorkout };
}
