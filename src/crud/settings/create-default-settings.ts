import type { Settings } from '@/domain/schema';

export function createDefaultSettings(): Settings {
    const [routePrivacySeed] = crypto.getRandomValues(new Uint32Array(1));
    return {
        units: 'mi',
        defaultVisibility: 'private',
        firstWeekday: 1,
        maxHr: null,
        stravaAutoSync: false,
        healthSync: true,
        routePrivacySeed,
    };
}
