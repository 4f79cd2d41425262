import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/banner';
import { ChoiceRow } from '@/components/forms/choice-row';
import { DateTimeRow } from '@/components/forms/date-time-row';
import { SegmentedControl, type SegmentedControlProps } from '@/components/forms/segmented-control';
import { ListGroup } from '@/components/layout/list';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { DAYS_PER_WEEK, formatLocalDate, formatWeekday, LOCAL_DATE_FORMAT } from '@/domain/dates';
import { DAYS_PER_WEEK_RANGE, type Sport } from '@/domain/schema';
import { useSettings } from '@/hooks/use-settings';

import type { DateAnchor, ScheduleState } from './use-schedule-input';

const DAY_COUNTS = Array.from(
    { length: DAYS_PER_WEEK_RANGE.max - DAYS_PER_WEEK_RANGE.min + 1 },
    (_, index) => DAYS_PER_WEEK_RANGE.min + index,
);
const ANCHORS: DateAnchor[] = ['start', 'race'];

function LabeledControl(props: SegmentedControlProps<number>): ReactElement {
    return (
        <Column gap={2}>
            <Text variant="bodyStrong">{props.label}</Text>
            <SegmentedControl {...props} />
        </Column>
    );
}

export function ScheduleFields({
    sport,
    schedule,
}: {
    sport: Sport;
    schedule: ScheduleState;
}): ReactElement {
    const { t } = useTranslation();
    const { firstWeekday } = useSettings();
    const weekdays = Array.from(
        { length: DAYS_PER_WEEK },
        (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
    );
    const restDayChoices = weekdays
        .filter((weekday) => weekday !== schedule.longDay)
        .map((value) => ({ value, label: formatWeekday(value, 'dddd') }));

    return (
        <>
            <LabeledControl
                label={t('plans.setup.daysPerWeek')}
                options={DAY_COUNTS.map((value) => ({ value, label: String(value) }))}
                value={schedule.daysPerWeek}
                onChange={schedule.setDaysPerWeek}
            />
            {schedule.anchor === 'start' && (
                <LabeledControl
                    label={t(`plans.setup.longDay.${sport}`)}
                    options={weekdays.map((value) => ({
                        value,
                        label: formatWeekday(value, 'ddd'),
                    }))}
                    value={schedule.longDay}
                    onChange={schedule.setLongDay}
                />
            )}
            <ListGroup>
                <ChoiceRow
                    icon={Sunrise}
                    label={t('plans.setup.restDay')}
                    choices={[
                        { value: null, label: t('plans.setup.noRestDay') },
                        ...restDayChoices,
                    ]}
                    value={schedule.restDay}
                    onChange={schedule.setRestDay}
                />
                <ChoiceRow
                    icon={Flag}
                    label={t('plans.setup.anchor')}
                    choices={ANCHORS.map((value) => ({
                        value,
                        label: t(`plans.setup.date.${value}`),
                    }))}
                    value={schedule.anchor}
                    onChange={schedule.setAnchor}
                />
                <DateTimeRow
                    icon={Calendar}
                    label={t(`plans.setup.date.${schedule.anchor}`)}
                    value={formatLocalDate(schedule.date, 'ddd, MMM D')}
                    pickerProps={{
                        mode: 'date',
                        value: dayjs(schedule.date).toDate(),
                        minimumDate: dayjs(schedule.minDate).toDate(),
                        maximumDate: dayjs(schedule.maxDate).toDate(),
                        onChange: (value) =>
                            schedule.setDate(dayjs(value).format(LOCAL_DATE_FORMAT)),
                    }}
                />
            </ListGroup>
            {schedule.hasRestDayConflict && (
                <Banner
                    icon={Sunrise}
                    message={t('plans.setup.restDayConflict', {
                        weekday: formatWeekday(schedule.longDay, 'dddd'),
                    })}
                />
            )}
        </>
    );
}
