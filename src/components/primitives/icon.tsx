import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/colors-context';

interface IconProps {
    icon: LucideIcon;
    color?: ColorName;
    size?: number;
    isFilled?: boolean;
}

export function Icon({
    icon: Glyph,
    color = 'text',
    size = 20,
    isFilled = false,
}: IconProps): ReactElement {
    const colors = useColors();

    return (
        <View aria-hidden>
            <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
        </View>
    );
}
