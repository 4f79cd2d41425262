import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/colors';

import { IconCircle } from '../primitives/icon-circle';
import { Pressable } from '../primitives/pressable';

interface IconButtonProps {
    icon: LucideIcon;
    label: string;
    onPress(): void;
    fill?: ColorName;
    isDisabled?: boolean;
}

export function IconButton({
    icon,
    label,
    onPress,
    fill,
    isDisabled = false,
}: IconButtonProps): ReactElement {
    return (
        <Pressable aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
            <IconCircle icon={icon} fill={fill} color={isDisabled ? 'border' : 'text'} />
        </Pressable>
    );
}
