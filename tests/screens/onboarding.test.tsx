import { screen } from '@testing-library/react-native';

import {
    enterText,
    launchSignedIn,
    openSettings,
    pressButton,
    recordWorkout,
    selectOption,
    submitSignIn,
} from '../support/actions';
import {
    createTestDevice,
    createUniqueEmail,
    launchApp,
    signUpAthlete,
} from '../support/render-app';

async function submitSignUp(email = createUniqueEmail(), password = 'long enough') {
    await pressButton('Continue with email');
    await enterText('Email', email);
    await enterText('Password', password);
    await pressButton('Create account');
}

async function submitProfile(displayName = 'Test Athlete') {
    await enterText('Display name', displayName);
    await pressButton('Continue');
}

describe('a signed-out user', () => {
    let device;

    beforeEach(async () => {
        device = createTestDevice();
        await launchApp(device);
    });

    test('reaches Home in miles after sign-up', async () => {
        await submitSignUp();
        await submitProfile();

        expect(await screen.findByLabelText('This week: 0 mi')).toBeOnTheScreen();
    });

    test('can select kilometres during onboarding', async () => {
        await submitSignUp();
        await selectOption('Kilometers');
        await submitProfile();

        expect(await screen.findByLabelText('This week: 0 km')).toBeOnTheScreen();
    });

    test('can allow location and skip the health prompt', async () => {
        device.location.permission = 'undetermined';
        device.health.permission = 'undetermined';
        await submitSignUp();
        await submitProfile();

        await pressButton('Allow location');
        await screen.findByText('See your daily steps');
        await pressButton('Not now');

        await screen.findByRole('heading', { name: 'Today' });
        expect([device.location.permission, device.health.permission]).toEqual([
            'granted',
            'undetermined',
        ]);
    });

    test.each([
        ['not an address', 'long enough', 'Enter an email address, like name@example.com.'],
        ['name@example.com', 'short', 'Use at least 8 characters.'],
    ])('sees a field error for email "%s" and password "%s"', async (email, password, expected) => {
        await submitSignUp(email, password);

        expect(await screen.findByText(expected)).toBeOnTheScreen();
    });

    test('sees a field error for a blank display name', async () => {
        await submitSignUp();
        await submitProfile('   ');

        expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
    });

    test('is told when the email already has an account', async () => {
        const { email } = await signUpAthlete(createTestDevice());

        await submitSignUp(email);

        expect(await screen.findByText(/already an account with that email/)).toBeOnTheScreen();
    });

    test('signs in with an upper-case email surrounded by spaces', async () => {
        const { email, password } = await signUpAthlete(createTestDevice());

        await submitSignIn({ email: ` ${email.toUpperCase()} `, password });

        expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    });

    test('stays on the form after a wrong password', async () => {
        const { email } = await signUpAthlete(createTestDevice());

        await submitSignIn({ email, password: 'wrong password' });

        expect(await screen.findByText(/email and password don’t match/)).toBeOnTheScreen();
    });

    test('signs in with Retry after a network failure', async () => {
        const athlete = await signUpAthlete(createTestDevice());
        const fetchSpy = jest
            .spyOn(globalThis, 'fetch')
            .mockRejectedValue(new TypeError('Network request failed'));
        await submitSignIn(athlete);
        await screen.findByText(/can’t reach Unweary/).finally(() => fetchSpy.mockRestore());

        await pressButton('Retry');

        expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    });

    test('can request a password reset', async () => {
        const { email } = await signUpAthlete(createTestDevice());
        await pressButton('Continue with email');
        await pressButton('I already have an account');
        await enterText('Email', email);

        await pressButton('Forgot password?');
        await pressButton('Send reset link');

        expect(await screen.findByText('Check your email')).toBeOnTheScreen();
    });

    test('gets the name from Apple prefilled after Apple sign-in', async () => {
        device.appleAuth.fullName = 'Apple Athlete';

        await pressButton('Continue with Apple');

        expect(await screen.findByDisplayValue('Apple Athlete')).toBeOnTheScreen();
    });
});

test('a deep link leads a signed-out user to Welcome', async () => {
    await launchApp(createTestDevice(), { initialUrl: '/record' });

    expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});

test('the next account on a device sees no workout of the previous account', async () => {
    const { device } = await launchSignedIn();
    const nextAthlete = await signUpAthlete(createTestDevice());
    await recordWorkout(device, { distanceM: 1000, speedMps: 3 });
    await pressButton('Back');
    await openSettings();
    await pressButton(/^Sign out/);
    await pressButton(/Yes, sign out|Sign out anyway/);

    await submitSignIn(nextAthlete);

    expect(await screen.findByText('No workouts yet')).toBeOnTheScreen();
});

test('the privacy policy opens without an account', async () => {
    await launchApp(createTestDevice(), { initialUrl: '/privacy' });

    expect(await screen.findByText('What we store')).toBeOnTheScreen();
});
