import { File } from 'expo-file-system';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/buttons/button';
import { Text } from '@/components/primitives/text';

import { ChoiceGroup, SettingChoice } from './choice-group';
import { useControls, useDevSettings } from './controls-context';
import { Section } from './section';
import { useAction } from './use-action';

type PickedFile = Pick<File, 'name' | 'text'>;

/** expo-file-system has no picker in a browser. */
function pickBrowserFile(): Promise<PickedFile | null> {
    return new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.onchange = input.oncancel = () => resolve(input.files?.item(0) ?? null);
        input.click();
    });
}

/** Resolves to `null` if the user cancels. */
async function pickFile(): Promise<PickedFile | null> {
    return Platform.OS === 'web' ? pickBrowserFile() : (await File.pickFileAsync()).result;
}

function RouteSection(): ReactElement {
    const controls = useControls();
    const { file } = useStore(controls.state.trackFile);
    const { errorMessage, runAction } = useAction();

    async function pickTrackFile(): Promise<void> {
        const pickedFile = await pickFile();
        if (pickedFile) await controls.loadTrackFile(pickedFile.name, await pickedFile.text());
    }

    if (file) {
        return (
            <Section title="Route" errorMessage={errorMessage}>
                <Text variant="caption">{file.name} replays when a recording starts.</Text>
                <Button
                    label="Unload track file"
                    variant="secondary"
                    isCompact
                    onPress={() => runAction(() => controls.unloadTrackFile())}
                />
            </Section>
        );
    }

    return (
        <Section title="Route" errorMessage={errorMessage}>
            <SettingChoice
                name="speedMps"
                label="Pace on the street route"
                options={[
                    [0, 'Stand'],
                    [1.4, '19:10 /mi'],
                    [2.5, '10:44 /mi'],
                    [3, '8:56 /mi'],
                    [4, '6:42 /mi'],
                    [7.6, '17 mph'],
                ]}
            />
            <Button
                label="Load track file"
                variant="secondary"
                isCompact
                onPress={() => runAction(pickTrackFile)}
            />
        </Section>
    );
}

function TimeSection(): ReactElement {
    const controls = useControls();
    const clockOffsetMin = useStore(controls.state.progress, ({ clockOffsetMs }) =>
        Math.round(clockOffsetMs / 60_000),
    );
    const { errorMessage, runAction } = useAction();

    return (
        <Section title="Time" errorMessage={errorMessage}>
            <SettingChoice
                name="timeScale"
                label="Time scale while recording"
                options={[1, 10, 60, 300].map((scale) => [scale, `${scale}×`])}
            />
            {clockOffsetMin > 0 && (
                <Button
                    label={`Reset clock (${clockOffsetMin} min ahead)`}
                    variant="secondary"
                    isCompact
                    onPress={() => runAction(() => controls.resetClock())}
                />
            )}
        </Section>
    );
}

function GpsSection(): ReactElement {
    const controls = useControls();
    const { isLocationSimulated } = useDevSettings();
    const { errorMessage, runAction } = useAction();

    return (
        <Section title="GPS" errorMessage={errorMessage}>
            {!controls.hasFakeSensors && (
                <ChoiceGroup
                    label="Location source"
                    options={[
                        [false, 'This phone'],
                        [true, 'Simulated'],
                    ]}
                    value={isLocationSimulated}
                    onChange={(isSimulated) =>
                        runAction(() => controls.setLocationSimulated(isSimulated))
                    }
                />
            )}
            {isLocationSimulated && (
                <SettingChoice
                    name="gpsSignal"
                    label="Signal"
                    options={[
                        ['good', 'Good'],
                        ['weak', 'Weak'],
                        ['none', 'None'],
                    ]}
                />
            )}
        </Section>
    );
}

export function LocationSections(): ReactElement {
    const { isLocationSimulated } = useDevSettings();

    return (
        <>
            {isLocationSimulated && <RouteSection />}
            {isLocationSimulated && <TimeSection />}
            <GpsSection />
        </>
    );
}
