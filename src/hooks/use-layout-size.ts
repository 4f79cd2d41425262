import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
    width: number;
    height: number;
}

/** `size` is `null` until the view that receives `onLayout` has an area. */
export function useLayoutSize(): { size: Size | null; onLayout(event: LayoutChangeEvent): void } {
    const [size, setSize] = useState<Size | null>(null);

    function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    }

    return { size, onLayout };
}
