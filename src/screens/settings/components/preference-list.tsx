import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lock from 'lucide-react-native/icons/lock';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/forms/choice-row';
import { ListGroup, ListRow } from '@/components/layout/list';
import { listVisibilityChoices } from '@/components/workout/visibility';
import { formatWeekday } from '@/domain/dates';
import { settingsSchema, unitsSchema } from '@/domain/schema';
import {
    useDevicePreferences,
    useUpdateDevicePreferencesMutation,
} from '@/hooks/use-device-preferences';
import { useDisplayName } from '@/hooks/use-profile';
import { useUpdateSettingsMutation, useSettings } from '@/hooks/use-settings';
import { appearanceSchema } from '@/storage/device-preferences';

import { AvatarRow } from './avatar-row';

export function PreferenceList(): ReactElement {
    const { t } = useTranslation();
    const displayName = useDisplayName();
    const settings = useSettings();
    const preferences = useDevicePreferences();
    const { mutate: updateSettings } = useUpdateSettingsMutation();
    const { mutate: updatePreferences } = useUpdateDevicePreferencesMutation();

    return (
        <ListGroup>
            <AvatarRow />
            <ListRow
                icon={UserRound}
                label={t('settings.name')}
                value={displayName}
                onPress={() => router.navigate('/settings/name')}
            />
            <ChoiceRow
                icon={Ruler}
                label={t('settings.units')}
                choices={unitsSchema.options.map((value) => ({
                    value,
                    label: t(`units.name.${value}`),
                }))}
                value={settings.units}
                onChange={(units) => updateSettings({ units })}
            />
            <ChoiceRow
                icon={Lock}
                label={t('settings.defaultVisibility')}
                choices={listVisibilityChoices()}
                value={settings.defaultVisibility}
                onChange={(defaultVisibility) => updateSettings({ defaultVisibility })}
            />
            <ChoiceRow
                icon={CalendarDays}
                label={t('settings.firstWeekday')}
                choices={[...settingsSchema.shape.firstWeekday.values].map((value) => ({
                    value,
                    label: formatWeekday(value, 'dddd'),
                }))}
                value={settings.firstWeekday}
                onChange={(firstWeekday) => updateSettings({ firstWeekday })}
            />
            <ChoiceRow
                icon={SunMoon}
                label={t('settings.appearance.label')}
                choices={appearanceSchema.options.map((value) => ({
                    value,
                    label: t(`settings.appearance.${value}`),
                }))}
                value={preferences.appearance}
                onChange={(appearance) => updatePreferences({ appearance })}
            />
        </ListGroup>
    );
}
