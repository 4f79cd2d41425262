import { Children, type ReactElement, type ReactNode } from 'react';

import { useIsLargeText } from '@/hooks/use-is-large-text';

import { Grid } from '../layout/grid';

/** Buttons of equal width: side by side, or stacked at large text sizes. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
    const isLargeText = useIsLargeText();

    return (
        <Grid columnCount={isLargeText ? 1 : Children.toArray(children).length} gap={2}>
            {children}
        </Grid>
    );
}
