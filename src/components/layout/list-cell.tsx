import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Column } from '../primitives/stack';

/** Gives an item of a virtualised list the padding and gap of a scrolling screen. */
export function ListCell({ children }: { children: ReactNode }): ReactElement {
    return (
        <Column gap={3} style={styles.cell}>
            {children}
        </Column>
    );
}

const styles = StyleSheet.create((theme) => ({
    cell: { paddingHorizontal: theme.getSpacing(4), paddingBottom: theme.getSpacing(3) },
}));
