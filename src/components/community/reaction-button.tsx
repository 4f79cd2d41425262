import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setReaction, type SharedWorkout } from '@/crud/community';
import { formatNumber } from '@/domain/units';
import { useAccountWrite } from '@/hooks/use-account-write';
import { useServices } from '@/hooks/use-runtime';

import { PillButton } from '../buttons/pill-button';

export function ReactionButton({
    item: { workout, hasReacted },
}: {
    item: SharedWorkout;
}): ReactElement {
    const { t } = useTranslation();
    const { haptics } = useServices();
    const sendReaction = useAccountWrite(setReaction);

    function toggleReaction(): void {
        haptics.playPattern('selection');
        sendReaction(workout.id, !hasReacted);
    }

    return (
        <PillButton
            role="checkbox"
            aria-checked={hasReacted}
            aria-label={t('community.reaction.label', { count: workout.reactionCount })}
            label={formatNumber(workout.reactionCount)}
            icon={HandHeart}
            variant={hasReacted ? 'accent' : 'secondary'}
            onPress={toggleReaction}
        />
    );
}
