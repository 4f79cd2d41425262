import { screen } from '@testing-library/react-native';

import { launchSignedIn, startRecording } from '../support/actions';
import { simulateMovement } from '../support/render-app';

/** React gives a native view a new props object each time it renders. */
function listRerenderedTexts(update: () => void) {
    const previousProps = new Set(screen.getAllByText(/./).map(({ props }) => props));
    update();
    return screen
        .getAllByText(/./)
        .filter(({ props }) => !previousProps.has(props))
        .map(({ children }) => children[0]);
}

test('a sample re-renders only the metrics that it changes', async () => {
    const { device } = await launchSignedIn({ units: 'mi' });
    await startRecording();
    simulateMovement(device, { distanceM: 240, speedMps: 2 });

    const rerenderedTexts = listRerenderedTexts(() =>
        simulateMovement(device, { distanceM: 2, speedMps: 2 }),
    );

    expect(rerenderedTexts).toEqual(['2:01', 'Time']);
});
