import type { ReactElement } from 'react';

import { SettingChoice } from './choice-group';
import { useControls, useDevSettings } from './controls-context';
import { Section } from './section';

export function HeartRateSection(): ReactElement | null {
    const { hasFakeSensors } = useControls();
    if (!hasFakeSensors) return null;

    return (
        <Section title="Heart rate">
            <SettingChoice
                name="heartRateBpm"
                label="Beats per minute on the street route"
                options={[110, 130, 150, 165, 180].map((bpm) => [bpm, String(bpm)])}
            />
            <SettingChoice
                name="isSensorInRange"
                label="Sensor"
                options={[
                    [true, 'In range'],
                    [false, 'Out of range'],
                ]}
            />
        </Section>
    );
}

export function PermissionsSection(): ReactElement | null {
    const { hasFakeSensors } = useControls();
    const { isLocationSimulated } = useDevSettings();
    if (!isLocationSimulated) return null;

    return (
        <Section title="Permissions">
            <SettingChoice
                name="locationPermission"
                label="Location"
                options={[
                    ['undetermined', 'Not asked'],
                    ['granted', 'Granted'],
                    ['approximate', 'Approximate'],
                    ['denied', 'Denied'],
                    ['disabled', 'Services off'],
                ]}
            />
            {hasFakeSensors && (
                <>
                    <SettingChoice
                        name="healthPermission"
                        label="Health"
                        options={[
                            ['undetermined', 'Not asked'],
                            ['granted', 'Granted'],
                            ['denied', 'Denied'],
                            ['unavailable', 'Unavailable'],
                        ]}
                    />
                    <SettingChoice
                        name="notificationPermission"
                        label="Notifications"
                        options={[
                            ['granted', 'Granted'],
                            ['denied', 'Denied'],
                        ]}
                    />
                    <SettingChoice
                        name="hasPhotoPermission"
                        label="Camera roll"
                        options={[
                            [true, 'Granted'],
                            [false, 'Denied'],
                        ]}
                    />
                    <SettingChoice
                        name="bluetoothStatus"
                        label="Bluetooth"
                        options={[
                            ['ready', 'Granted'],
                            ['off', 'Off'],
                            ['denied', 'Denied'],
                            ['unsupported', 'Unsupported'],
                        ]}
                    />
                </>
            )}
        </Section>
    );
}
