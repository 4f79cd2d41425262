import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/icon-button';
import { SegmentedControl } from '@/components/forms/segmented-control';
import { TabHeader } from '@/components/layout/headers';
import { ListCell } from '@/components/layout/list-cell';
import { ScreenFrame } from '@/components/layout/screen';
import { NoWorkouts } from '@/components/workout/no-workouts';
import { workoutTypeSchema } from '@/domain/schema';
import { useTabScrollRef } from '@/hooks/use-tab-scroll-ref';
import { useToday } from '@/hooks/use-today';

import { HistoryRow } from './components/history-row';
import { PersonalBests } from './components/personal-bests';
import { TotalsCard } from './components/totals-card';
import { type HistoryItem, useTrainingHistory } from './hooks/use-training-history';

export function YouScreen(): ReactElement {
    const { t } = useTranslation();
    const today = useToday();
    const listRef = useTabScrollRef<FlashListRef<HistoryItem>>();
    const { type, selectType, allTimeTotals, personalBests, weeks, items, loadMore } =
        useTrainingHistory();

    return (
        <ScreenFrame
            isTab
            header={
                <TabHeader title={t('you.title')}>
                    <IconButton
                        icon={Users}
                        label={t('community.people.title')}
                        onPress={() => router.navigate('/people')}
                    />
                    <IconButton
                        icon={Settings}
                        label={t('settings.title')}
                        onPress={() => router.navigate('/settings')}
                    />
                </TabHeader>
            }
        >
            <FlashList
                ref={listRef}
                data={items}
                onEndReached={loadMore}
                keyExtractor={(item) => ('id' in item ? item.id : item.startDate)}
                getItemType={(item) => ('id' in item ? 'workout' : 'week')}
                renderItem={({ item }) => <HistoryRow item={item} today={today} />}
                maintainVisibleContentPosition={{ disabled: true }}
                showsVerticalScrollIndicator={false}
                ListHeaderComponent={
                    <ListCell>
                        <SegmentedControl
                            label={t('record.typePicker')}
                            options={workoutTypeSchema.options.map((value) => ({
                                value,
                                label: t(`workout.type.${value}`),
                            }))}
                            value={type}
                            onChange={selectType}
                        />
                        <TotalsCard
                            key={type}
                            type={type}
                            weeks={weeks}
                            allTimeTotals={allTimeTotals}
                            today={today}
                        />
                        <PersonalBests personalBests={personalBests} />
                    </ListCell>
                }
                ListEmptyComponent={
                    <ListCell>
                        <NoWorkouts
                            title={t(`you.empty.${type}`)}
                            message={t('you.empty.message')}
                        />
                    </ListCell>
                }
            />
        </ScreenFrame>
    );
}
