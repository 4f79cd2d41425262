import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface GridProps {
    columnCount: number;
    /** In spacing units. */
    gap?: number;
    children: ReactNode;
}

/** Cells of equal width; the cells of one row have equal height. */
export function Grid({ columnCount, gap = 3, children }: GridProps): ReactElement {
    return (
        <View style={styles.grid(gap)}>
            {Children.map(Children.toArray(children), (cell) => (
                <View style={styles.cell(columnCount, gap)}>{cell}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    grid: (gap: number) => ({
        flexDirection: 'row',
        flexWrap: 'wrap',
        margin: theme.getSpacing(-gap / 2),
    }),
    cell: (columnCount: number, gap: number) => ({
        width: `${Math.floor(10_000 / columnCount) / 100}%`,
        padding: theme.getSpacing(gap / 2),
    }),
}));
