import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';

import { type Visibility, visibilitySchema } from '@/domain/schema';
import { i18n } from '@/locale';

import type { Choice } from '../overlays/choice-sheet';

export const VISIBILITY_ICONS: Record<Visibility, LucideIcon> = { private: Lock, followers: Users };

export function listVisibilityChoices(): Choice<Visibility>[] {
    return visibilitySchema.options.map((value) => ({
        value,
        icon: VISIBILITY_ICONS[value],
        label: i18n.t(`workout.visibility.${value}`),
        description: i18n.t(`workout.visibilityDescription.${value}`),
    }));
}
