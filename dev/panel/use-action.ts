import { useState } from 'react';

interface ActionState {
    /** The message of the error that the last action threw. */
    errorMessage: string | null;
    runAction(action: () => void | Promise<void>): Promise<void>;
}

export function useAction(): ActionState {
    const [errorMessage, setErrorMessage] = useState<string | null>(null);

    async function runAction(action: () => void | Promise<void>): Promise<void> {
        setErrorMessage(null);
        try {
            await action();
        } catch (error) {
            setErrorMessage(error instanceof Error ? error.message : String(error));
        }
    }

    return { errorMessage, runAction };
}
