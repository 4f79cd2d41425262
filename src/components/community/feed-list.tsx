import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import type { SharedWorkout } from '@/crud/community';
import type { LiveResult } from '@/hooks/use-live-query';
import { useIsOnline } from '@/hooks/use-runtime';
import { useTabScrollRef } from '@/hooks/use-tab-scroll-ref';

import { LivePlaceholder } from '../feedback/live-placeholder';
import { Spinner } from '../feedback/spinner';
import { ListCell } from '../layout/list-cell';
import { FeedCard } from './feed-card';

interface FeedListProps {
    items: SharedWorkout[];
    result: LiveResult<unknown>;
    header: ReactNode;
}

export function FeedList({ items, result, header }: FeedListProps): ReactElement {
    const isOnline = useIsOnline();
    const listRef = useTabScrollRef<FlashListRef<SharedWorkout>>();

    return (
        <FlashList
            ref={listRef}
            data={items}
            keyExtractor={({ workout }) => workout.id}
            renderItem={({ item }) => (
                <ListCell>
                    <FeedCard item={item} />
                </ListCell>
            )}
            maintainVisibleContentPosition={{ autoscrollToTopThreshold: 100 }}
            showsVerticalScrollIndicator={false}
            onEndReached={result.hasMore ? result.loadMore : undefined}
            ListHeaderComponent={header ? <ListCell>{header}</ListCell> : null}
            ListFooterComponent={
                <ListCell>
                    {result.hasError && <LivePlaceholder result={result} skeletonHeights={[]} />}
                    {!result.hasError && result.hasMore && isOnline && <Spinner />}
                </ListCell>
            }
        />
    );
}
