import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/colors-context';

import { Icon } from './icon';

const ICON_SIZE_RATIO = 0.44;

export interface IconCircleProps {
    icon: LucideIcon;
    diameter?: number;
    color?: ColorName;
    fill?: ColorName;
    isFilled?: boolean;
}

export function IconCircle({
    icon,
    diameter = 44,
    color,
    fill = 'surface',
    isFilled,
}: IconCircleProps): ReactElement {
    const colors = useColors();

    return (
        <View style={[styles.circle(diameter), { backgroundColor: colors[fill] }]}>
            <Icon
                icon={icon}
                color={color}
                size={Math.round(diameter * ICON_SIZE_RATIO)}
                isFilled={isFilled}
            />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    circle: (diameter: number) => ({
        width: diameter,
        height: diameter,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
    }),
}));
