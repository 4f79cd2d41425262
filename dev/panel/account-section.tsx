import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/buttons/button';

import { TEST_LOGIN_KEYS, TEST_LOGINS } from '../test-logins';
import { ChoiceGroup, SettingChoice } from './choice-group';
import { useControls } from './controls-context';
import { Section } from './section';
import { useAction } from './use-action';

export function AccountSection(): ReactElement {
    const controls = useControls();
    const session = useStore(controls.runtime.store, (state) => state.session);
    const { errorMessage, runAction } = useAction();

    return (
        <Section title="Account" errorMessage={errorMessage}>
            <ChoiceGroup
                label="Test login"
                options={TEST_LOGIN_KEYS.map((key) => [key, TEST_LOGINS[key].displayName])}
                value={TEST_LOGIN_KEYS.find((key) => TEST_LOGINS[key].email === session?.email)}
                onChange={(key) => runAction(() => controls.signIn(key))}
            />
            <SettingChoice
                name="isOffline"
                label="Network"
                options={[
                    [false, 'Online'],
                    [true, 'Offline'],
                ]}
            />
            {session && (
                <Button
                    label="Sign out"
                    variant="secondary"
                    isCompact
                    onPress={() => runAction(() => controls.signOut())}
                />
            )}
        </Section>
    );
}
