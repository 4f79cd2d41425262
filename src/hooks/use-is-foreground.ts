import { useEffect, useState } from 'react';

import { useServices } from './use-runtime';

/** During a recording, iOS keeps timers running in the background, so periodic work checks this. */
export function useIsForeground(): boolean {
    const { system } = useServices();
    const [isForeground, setIsForeground] = useState(true);

    useEffect(() => system.watchForeground(() => setIsForeground(true)), [system]);
    useEffect(() => system.watchBackground(() => setIsForeground(false)), [system]);

    return isForeground;
}
