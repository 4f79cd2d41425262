import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { BRAND_GRADIENT_COLORS, darkColors } from '@/theme/colors';
import { ColorsContext } from '@/theme/colors-context';

import { Screen, type ScreenFrameProps } from '../layout/screen';

export function BrandGradient(): ReactElement {
    const gradientId = useId();

    return (
        <Svg
            aria-hidden
            width="100%"
            height="100%"
            viewBox="0 0 390 844"
            preserveAspectRatio="xMidYMin slice"
            style={StyleSheet.absoluteFill}
        >
            <Defs>
                <RadialGradient
                    id={gradientId}
                    gradientUnits="userSpaceOnUse"
                    cx={195}
                    cy={0}
                    fx={195}
                    fy={0}
                    r={480}
                >
                    {BRAND_GRADIENT_COLORS.map((color, index) => (
                        <Stop key={color} offset={index / 2} stopColor={color} />
                    ))}
                </RadialGradient>
            </Defs>
            <Rect width={390} height={844} fill={`url(#${gradientId})`} />
        </Svg>
    );
}

/** A screen on the brand gradient. It is dark in both themes. */
export function BrandScreen(props: Omit<ScreenFrameProps, 'backdrop'>): ReactElement {
    const isFocused = useIsFocused();

    return (
        <ColorsContext value={darkColors}>
            {isFocused && <StatusBar style="light" />}
            <Screen backdrop={<BrandGradient />} {...props} />
        </ColorsContext>
    );
}
