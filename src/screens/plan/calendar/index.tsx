import { FlashList, type FlashListRef } from '@shopify/flash-list';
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
import { ResumeBanner } from '@/components/plan/resume-banner';
import type { PlanSchedule } from '@/domain/plan-schedule';
import { getResumeNotice } from '@/domain/plan-state';
import { useEndPlanMutation } from '@/hooks/use-plan';
import { useTabScrollRef } from '@/hooks/use-tab-scroll-ref';
import { getTemplateName } from '@/locale/plan-sessions';

import { FrozenBanner } from '../components/frozen-banner';
import { CalendarWeek } from './calendar-week';
import { PlanMenu } from './plan-menu';

function EndedBanner({ planId }: { planId: string }): ReactElement {
    const { t } = useTranslation();
    const { mutate: endPlan } = useEndPlanMutation(planId);

    return (
        <Banner
            icon={Flag}
            message={t('plans.calendar.ended')}
            actions={[{ label: t('plans.completion.next'), onPress: () => endPlan('completed') }]}
        />
    );
}

function renderNotice({
    plan,
    days,
    today,
    isFrozen,
    isComplete,
}: PlanSchedule): ReactElement | null {
    if (isFrozen) return <FrozenBanner plan={plan} />;
    if (isComplete) return <EndedBanner planId={plan.id} />;
    const resumeNotice = getResumeNotice(plan, days, today);
    return resumeNotice && <ResumeBanner {...resumeNotice} />;
}

export function PlanCalendar({ schedule }: { schedule: PlanSchedule }): ReactElement {
    const { t } = useTranslation();
    const { plan, currentWeek, weekCount, isFrozen } = schedule;
    const [showsEarlierWeeks, setShowsEarlierWeeks] = useState(false);
    const listRef = useTabScrollRef<FlashListRef<number>>();
    const notice = renderNotice(schedule);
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
                ref={listRef}
                key={firstWeek}
                data={weeks}
                extraData={schedule}
                keyExtractor={String}
                renderItem={({ item: week }) => <CalendarWeek schedule={schedule} week={week} />}
                showsVerticalScrollIndicator={false}
                ListHeaderComponent={notice && <ListCell>{notice}</ListCell>}
            />
        </ScreenFrame>
    );
}
