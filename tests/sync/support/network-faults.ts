/** Calls `onRequest` with the next XMLHttpRequest to the Firestore REST method `methodName`. */
export function interceptNextRequest(methodName, onRequest) {
    const { open } = XMLHttpRequest.prototype;
    const spy = jest.spyOn(XMLHttpRequest.prototype, 'open');
    spy.mockImplementation(function (httpMethod, url, ...options) {
        open.call(this, httpMethod, url, ...options);
        if (!url.includes(`documents:${methodName}`)) return;
        spy.mockRestore();
        onRequest(this);
    });
}

/** The server applies the next commit, but the client sees a connection failure. */
export function dropNextCommitResponse() {
    // The SDK logs the failure.
    jest.spyOn(console, 'warn').mockImplementation();
    return new Promise((resolve) => {
        interceptNextRequest('commit', (request) => {
            Object.defineProperty(request, 'status', { get: () => 0, set: () => {} });
            request.addEventListener('loadend', resolve);
        });
    });
}

/** Requests whose URL contains `urlPart` fail with status 0 before they reach the server. */
function blockRequests(urlPart) {
    const { open } = XMLHttpRequest.prototype;
    // The SDK logs each failure.
    jest.spyOn(console, 'warn').mockImplementation();
    const spy = jest.spyOn(XMLHttpRequest.prototype, 'open');
    spy.mockImplementation(function (httpMethod, url, ...options) {
        open.call(this, httpMethod, url, ...options);
        if (!url.includes(urlPart)) return;
        this.send = () =>
            setTimeout(() => {
                this.readyState = XMLHttpRequest.DONE;
                this.onreadystatechange?.();
            });
    });
    return () => spy.mockRestore();
}

/** Returns a function that unblocks them. */
export function blockCommits() {
    return blockRequests('documents:commit');
}

/** Resolves once the SDK has detected the failure and reported snapshots from its cache. */
export function blockListeners() {
    blockRequests('/Listen/');
    return new Promise((resolve) => {
        // The SDK logs an error, then schedules the snapshots with a timer of 0 ms.
        jest.spyOn(console, 'error').mockImplementation(() =>
            setTimeout(() => setTimeout(resolve)),
        );
    });
}
