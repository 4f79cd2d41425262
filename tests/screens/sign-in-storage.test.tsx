import { screen } from '@testing-library/react-native';

import { submitSignIn } from '../support/actions';
import { createTestDevice, launchApp, signUpAthlete } from '../support/render-app';

test('sign-in asks for free space when the disk is full', async () => {
    const athlete = await signUpAthlete(createTestDevice());
    const device = createTestDevice();
    await launchApp(device);
    device.keyValue.isDiskFull = true;

    await submitSignIn(athlete);

    expect(await screen.findByText(/Free up some space on your phone/)).toBeOnTheScreen();
});
