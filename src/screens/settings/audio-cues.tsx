import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/forms/switch-row';
import { StackHeader } from '@/components/layout/headers';
import { ListGroup } from '@/components/layout/list';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/primitives/text';
import {
    useDevicePreferences,
    useUpdateDevicePreferencesMutation,
} from '@/hooks/use-device-preferences';

const SWITCHES = [
    { name: 'splitAnnouncements', icon: Flag },
    { name: 'segmentCues', icon: ListOrdered },
    { name: 'paceAlerts', icon: Gauge },
    { name: 'cueHaptics', icon: Vibrate },
] as const;

export function AudioCuesScreen(): ReactElement {
    const { t } = useTranslation();
    const preferences = useDevicePreferences();
    const { mutate: updatePreferences } = useUpdateDevicePreferencesMutation();

    return (
        <Screen header={<StackHeader title={t('coaching.settings.title')} />}>
            <ListGroup>
                {SWITCHES.map(({ name, icon }) => (
                    <SwitchRow
                        key={name}
                        icon={icon}
                        label={t(`coaching.settings.${name}.label`)}
                        description={t(`coaching.settings.${name}.description`)}
                        isOn={preferences[name]}
                        onChange={(isOn) => updatePreferences({ [name]: isOn })}
                    />
                ))}
            </ListGroup>
            <Text variant="caption" color="textMuted" align="center">
                {t('coaching.settings.hint')}
            </Text>
        </Screen>
    );
}
