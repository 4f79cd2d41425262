export type Unsubscribe = () => void;

/** The listeners of one event. */
export class ListenerSet<Args extends unknown[] = []> {
    private readonly listeners = new Set<(...args: Args) => void>();

    get size(): number {
        return this.listeners.size;
    }

    addListener(listener: (...args: Args) => void): Unsubscribe {
        this.listeners.add(listener);
        return () => {
            this.listeners.delete(listener);
        };
    }

    notifyListeners(...args: Args): void {
        this.listeners.forEach((listener) => listener(...args));
    }
}

export function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
