import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/button';

import type { WatchDeliveryOptions } from '../dev-controls';
import { useControls } from './controls-context';
import { Section } from './section';
import { useAction } from './use-action';

const DELIVERIES: [label: string, options: WatchDeliveryOptions][] = [
    ['Deliver a run', {}],
    ['Deliver today’s plan workout', { isPlanWorkout: true }],
    ['Deliver a run without an account', { hasUserId: false }],
];

export function WatchSection({ onDeliver }: { onDeliver(): void }): ReactElement {
    const controls = useControls();
    const { errorMessage, runAction } = useAction();

    function deliverWorkout(options: WatchDeliveryOptions): void {
        controls.deliverWatchWorkout(options);
        onDeliver();
    }

    return (
        <Section title="Watch" errorMessage={errorMessage}>
            {DELIVERIES.map(([label, options]) => (
                <Button
                    key={label}
                    label={label}
                    variant="secondary"
                    isCompact
                    onPress={() => runAction(() => deliverWorkout(options))}
                />
            ))}
        </Section>
    );
}
