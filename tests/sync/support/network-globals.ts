import { StringDecoder } from 'node:string_decoder';

/** The emulators close sockets that Node still has in its pools, and reuse causes ECONNRESET. */
export function disableFetchKeepAlive() {
    const nodeFetch = globalThis.fetch;
    globalThis.fetch = (url, options) => {
        const headers = new Headers(options?.headers);
        headers.set('Connection', 'close');
        return nodeFetch(url, { ...options, headers });
    };
}

/**
 * React Native updates responseText with each chunk, but xhr2 only at the end. A Firestore
 * listener would wait for twice the duration of its handshake, then fall back to long polling.
 */
export function enableXhrStreaming() {
    globalThis.XMLHttpRequest = class extends XMLHttpRequest {
        constructor() {
            super();
            this.addEventListener('progress', () => {
                if (this.readyState !== XMLHttpRequest.LOADING) return;
                this.responseText = new StringDecoder().write(Buffer.concat(this._responseParts));
                this.onreadystatechange?.();
            });
        }
    };
}
