import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { IconCircle } from '../primitives/icon-circle';
import { Pressable } from '../primitives/pressable';

interface IconButtonProps {
    icon: LucideIcon;
    label: string;
    onPress(): void;
    isDisabled?: boolean;
}

export function IconButton({
    icon,
    label,
    onPress,
    isDisabled = false,
}: IconButtonProps): ReactElement {
    return (
        <Pressable aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
            <IconCircle icon={icon} color={isDisabled ? 'border' : 'text'} />
        </Pressable>
    );
}
