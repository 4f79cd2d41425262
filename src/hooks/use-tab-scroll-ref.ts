import { useScrollToTop } from 'expo-router';
import { type RefObject, useRef } from 'react';
import type { ScrollView } from 'react-native';

type Scrollable = Pick<ScrollView, 'scrollTo'> | { scrollToTop(): void };

/** The ref of a list that scrolls to its top when the user presses the selected tab again. */
export function useTabScrollRef<List extends Scrollable>(): RefObject<List | null> {
    const listRef = useRef<List>(null);
    useScrollToTop(listRef);
    return listRef;
}
