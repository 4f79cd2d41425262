export type HapticPattern = 'selection' | 'impact' | 'success' | 'warning';

export interface HapticsService {
    playPattern(pattern: HapticPattern): void;
}
