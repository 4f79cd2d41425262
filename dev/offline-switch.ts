export interface OfflineSwitch {
    setOffline(isOffline: boolean): void;
}

/** Loads without network access. */
const EMPTY_DATA_URL = 'data:,';

/**
 * Wraps `fetch` and `XMLHttpRequest`. While offline, new requests to `origins` fail as they do
 * without a connection, and open ones, such as Firestore's listener stream, are aborted.
 */
export function installOfflineSwitch(origins: string[]): OfflineSwitch {
    let connection = new AbortController();
    const isControlled = (url: string): boolean =>
        origins.some((origin) => url.startsWith(`${origin}/`));

    const originalFetch = globalThis.fetch;
    globalThis.fetch = async (input: RequestInfo | URL, init?: RequestInit): Promise<Response> => {
        const request = input instanceof Request ? input : null;
        if (!isControlled(request?.url ?? String(input))) return originalFetch(input, init);
        if (connection.signal.aborted) throw new TypeError('Network request failed');

        const callerSignal = init?.signal ?? request?.signal;
        const signal = AbortSignal.any([connection.signal, callerSignal ?? connection.signal]);
        return originalFetch(input, { ...init, signal });
    };

    globalThis.XMLHttpRequest = class extends globalThis.XMLHttpRequest {
        private connectionSignal: AbortSignal | null = null;

        override open(method: string, url: string | URL, isAsync = true): void {
            this.connectionSignal = isControlled(String(url)) ? connection.signal : null;
            super.open(method, this.connectionSignal?.aborted ? EMPTY_DATA_URL : url, isAsync);
        }

        override send(body?: XMLHttpRequestBodyInit | Document | null): void {
            super.send(body);
            const signal = this.connectionSignal;
            if (!signal) return;

            // An aborted request completes with status 0, like one that has no connection.
            const abortRequest = (): void => this.abort();
            if (signal.aborted) queueMicrotask(abortRequest);
            signal.addEventListener('abort', abortRequest);
            this.addEventListener('loadend', () => {
                signal.removeEventListener('abort', abortRequest);
            });
        }
    };

    return {
        setOffline(isOffline) {
            if (isOffline) connection.abort();
            else if (connection.signal.aborted) connection = new AbortController();
        },
    };
}
