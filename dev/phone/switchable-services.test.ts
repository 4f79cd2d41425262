import { openDevState } from '../dev-state';
import { createFakeServices } from '../fake-services';
import { createSwitchableServices } from './switchable-services';

function createPhone() {
    const adapters = createFakeServices();
    const fakes = createFakeServices();
    const { settings } = openDevState(adapters.keyValue);
    return {
        adapters,
        fakes,
        settings,
        services: createSwitchableServices(adapters, fakes, settings),
    };
}

test.each([
    [false, { adapter: true, fake: false }],
    [true, { adapter: false, fake: true }],
])(
    'starts one location source when isLocationSimulated is %s',
    async (isLocationSimulated, expected) => {
        const { adapters, fakes, settings, services } = createPhone();
        settings.setState({ isLocationSimulated });

        await services.location.startUpdates({ title: 'Recording', body: '' });

        expect({ adapter: adapters.location.isUpdating, fake: fakes.location.isUpdating }).toEqual(
            expected,
        );
    },
);

test('stays offline when the phone reconnects while the panel is set to offline', () => {
    const { adapters, fakes, services } = createPhone();
    const listener = jest.fn();
    fakes.network.setOnline(false);
    adapters.network.setOnline(false);
    services.network.watchConnectivity(listener);

    adapters.network.setOnline(true);

    expect(listener).toHaveBeenLastCalledWith(false);
});
