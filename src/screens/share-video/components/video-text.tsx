import type { ComponentProps, ReactElement } from 'react';

import { Text } from '@/components/primitives/text';

/** The video's layout is fixed, so it ignores the device's text size. */
export function VideoText(props: ComponentProps<typeof Text>): ReactElement {
    return <Text allowFontScaling={false} {...props} />;
}
