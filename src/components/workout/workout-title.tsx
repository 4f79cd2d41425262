import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../primitives/text';

const MAX_LARGE_TITLE_LENGTH = 32;

/** The heading of a workout's screen. A long title has a smaller type size. */
export function WorkoutTitle({ title }: { title: string }): ReactElement {
    return (
        <Text
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
            style={styles.title}
        >
            {title}
        </Text>
    );
}

const styles = StyleSheet.create({
    title: { flexShrink: 1 },
});
