import dayjs from 'dayjs';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeRow } from '@/components/forms/date-time-row';
import { SwitchRow } from '@/components/forms/switch-row';
import { ListGroup } from '@/components/layout/list';
import { useNotificationPermission } from '@/hooks/use-permissions';
import type { Reminder } from '@/storage/device-preferences';

interface ReminderListProps {
    icon: LucideIcon;
    label: string;
    description: string;
    reminder: Reminder;
    onChange(reminder: Reminder): void;
}

export function ReminderList({ reminder, onChange, ...rowProps }: ReminderListProps): ReactElement {
    const { t } = useTranslation();
    const { requestPermission } = useNotificationPermission();
    // Only the time of day is used, so any date without a DST change serves.
    const time = new Date(2000, 0, 1, 0, reminder.minuteOfDay);

    function setEnabled(isEnabled: boolean): void {
        if (isEnabled) requestPermission(() => onChange({ ...reminder, isEnabled }));
        else onChange({ ...reminder, isEnabled });
    }

    return (
        <ListGroup>
            <SwitchRow {...rowProps} isOn={reminder.isEnabled} onChange={setEnabled} />
            {reminder.isEnabled && (
                <DateTimeRow
                    icon={Clock}
                    label={t('settings.reminders.time')}
                    value={dayjs(time).format('h:mm A')}
                    pickerProps={{
                        mode: 'time',
                        value: time,
                        onChange: (value) =>
                            onChange({
                                ...reminder,
                                minuteOfDay: 60 * value.getHours() + value.getMinutes(),
                            }),
                    }}
                />
            )}
        </ListGroup>
    );
}
