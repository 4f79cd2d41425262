import type { ReactElement } from 'react';
import {
    Pressable as NativePressable,
    type PressableProps as NativePressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';

const PRESSED_STYLE: ViewStyle = { opacity: 0.65 };

export interface PressableProps extends Omit<NativePressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and dims while pressed. */
export function Pressable({ role = 'button', style, ...props }: PressableProps): ReactElement {
    return (
        <NativePressable
            role={role}
            style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
            {...props}
        />
    );
}
