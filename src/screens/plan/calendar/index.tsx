import { FlashList } from '@shopify/flash-list';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flag from 'lucide-react-native/icons/flag';
import History from 'lucide-react-native/icons/history';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/icon-button';
import { Banner } from '@/components/feedback/banner';
import { TabHeader } from '@/components/layout/headers';
import { ListCell } from '@/components/layout/list-cell';
import { ScreenFrame } from '@/components/layout/screen';
import type { PlanSchedule } from '@/domain/plan-schedule';
import { useEndPlanMutation } from '@/hooks/use-plan';
import { getTemplateName } from '@/locale/plan-sessions';

import { FrozenBanner } from '../components/frozen-banner';
import { CalendarWeek } from './calendar-week';
import { PlanMenu } from './plan-menu';

function CalendarNotice({
    schedule: { plan, isFrozen, isComplete },
}: {
    schedule: PlanSchedule;
}): ReactElement | null {
    const { t } = useTranslation();
    const { mutate: endPlan } = useEndPlanMutation(plan.id);
    if (!isFrozen && !isComplete) return null;

    return (
        <ListCell>
            {isFrozen ? (
                <FrozenBanner />
            ) : (
                <Banner
                    icon={Flag}
                    message={t('plans.calendar.ended')}
                    actions={[
                        { label: t('plans.completion.next'), onPress: () => endPlan('completed') },
                    ]}
                />
            )}
        </ListCell>
    );
}

export function PlanCalendar({ schedule }: { schedule: PlanSchedule }): ReactElement {
    const { t } = useTranslation();
    const { plan, currentWeek, weekCount, isFrozen } = schedule;
    const [showsEarlierWeeks, setShowsEarlierWeeks] = useState(false);
    const firstWeek = showsEarlierWeeks ? 1 : currentWeek;
    const weeks = Array.from(
        { length: weekCount - firstWeek + 1 },
        (_, index) => firstWeek + index,
    );

    return (
        <ScreenFrame
            isTab
            header={
                <TabHeader title={getTemplateName(plan.templateKey)}>
                    {currentWeek > 1 && (
                        <IconButton
                            icon={showsEarlierWeeks ? CalendarCheck : History}
                            label={t(
                                showsEarlierWeeks
                                    ? 'plans.calendar.showCurrent'
                                    : 'plans.calendar.showEarlier',
                            )}
                            onPress={() => setShowsEarlierWeeks(!showsEarlierWeeks)}
                        />
                    )}
                    {!isFrozen && <PlanMenu plan={plan} />}
                </TabHeader>
            }
        >
            <FlashList
                key={firstWeek}
                data={weeks}
                extraData={schedule}
                keyExtractor={String}
                renderItem={({ item: week }) => <CalendarWeek schedule={schedule} week={week} />}
                showsVerticalScrollIndicator={false}
                ListHeaderComponent={<CalendarNotice schedule={schedule} />}
            />
        </ScreenFrame>
    );
}
