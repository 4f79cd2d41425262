import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import Mountain from 'lucide-react-native/icons/mountain';
import SportShoe from 'lucide-react-native/icons/sport-shoe';

import type { WorkoutType } from '@/domain/schema';

export const WORKOUT_TYPE_ICONS: Record<WorkoutType, LucideIcon> = {
    run: SportShoe,
    ride: Bike,
    hike: Mountain,
    walk: Footprints,
};
