import BellOff from 'lucide-react-native/icons/bell-off';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/banner';
import { StackHeader } from '@/components/layout/headers';
import { Screen } from '@/components/layout/screen';
import {
    useDevicePreferences,
    useHasReminder,
    useUpdateDevicePreferencesMutation,
} from '@/hooks/use-device-preferences';
import { useNotificationPermission } from '@/hooks/use-permissions';
import { useServices } from '@/hooks/use-runtime';

import { ReminderList } from './components/reminder-list';

export function RemindersScreen(): ReactElement {
    const { t } = useTranslation();
    const { system } = useServices();
    const { permission } = useNotificationPermission();
    const preferences = useDevicePreferences();
    const { mutate: updatePreferences } = useUpdateDevicePreferencesMutation();
    const isBlocked = useHasReminder() && permission !== undefined && permission !== 'granted';

    return (
        <Screen header={<StackHeader title={t('settings.reminders.title')} />}>
            {isBlocked && (
                <Banner
                    icon={BellOff}
                    message={t('settings.reminders.denied')}
                    actions={[
                        {
                            label: t('common.openSettings'),
                            onPress: () => system.openAppSettings(),
                        },
                    ]}
                />
            )}
            <ReminderList
                icon={BookOpen}
                label={t('verse.title')}
                description={t('settings.reminders.verse')}
                reminder={preferences.verseReminder}
                onChange={(verseReminder) => updatePreferences({ verseReminder })}
            />
            <ReminderList
                icon={CalendarDays}
                label={t('settings.reminders.trainingTitle')}
                description={t('settings.reminders.training')}
                reminder={preferences.trainingReminder}
                onChange={(trainingReminder) => updatePreferences({ trainingReminder })}
            />
        </Screen>
    );
}
