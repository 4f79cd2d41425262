import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { arrayBuffer } from 'node:stream/consumers';

import type { Athlete } from './athletes';
import { failNextUpload, listAthletes, revokeAsAthlete } from './commands';
import { showConsentPage, submitConsent } from './consent';
import { createErrorResponse } from './faults';
import { handleRevokeRequest, handleTokenRequest } from './tokens';
import { createUpload, pollUpload } from './uploads';

const ID_SEGMENT_PATTERN = /\/(\d+)/;

export interface FakeStravaOptions {
    host: string;
    /** 0 selects a free port. */
    port: number;
    webhookUrl?: string;
}

export interface FakeStrava {
    port: number;
    athletes: Athlete[];
    close(): Promise<void>;
}

async function routeRequest(
    athletes: Athlete[],
    request: Request,
    webhookUrl: string | undefined,
): Promise<Response> {
    const { pathname } = new URL(request.url);
    const id = Number(ID_SEGMENT_PATTERN.exec(pathname)?.[1]);

    switch (`${request.method} ${pathname.replace(ID_SEGMENT_PATTERN, '/{id}')}`) {
        case 'GET /oauth/mobile/authorize':
            return showConsentPage(request);
        case 'POST /oauth/mobile/authorize':
            return submitConsent(athletes, request);
        case 'POST /oauth/token':
            return handleTokenRequest(athletes, request);
        case 'POST /oauth/revoke':
            return handleRevokeRequest(athletes, request);
        case 'POST /api/v3/uploads':
            return createUpload(athletes, request);
        case 'GET /api/v3/uploads/{id}':
            return pollUpload(athletes, request, id);
        case 'GET /dev/athletes':
            return listAthletes(athletes);
        case 'POST /dev/athletes/{id}/fail-next-upload':
            return failNextUpload(athletes, id);
        case 'POST /dev/athletes/{id}/revoke':
            return revokeAsAthlete(athletes, id, webhookUrl);
        default:
            return createErrorResponse(404, 'resource', 'path');
    }
}

async function readRequest(message: IncomingMessage): Promise<Request> {
    const body = await arrayBuffer(message);
    return new Request(`http://${message.headers.host}${message.url}`, {
        method: message.method,
        headers: message.headers as Record<string, string>,
        body: body.byteLength > 0 ? body : null,
    });
}

/** Serves the part of Strava's protocol that the functions use. Its state is in memory. */
export async function startFakeStrava(options: FakeStravaOptions): Promise<FakeStrava> {
    const athletes: Athlete[] = [];
    const server = createServer(async (message, serverResponse) => {
        const response = await readRequest(message)
            .then((request) => routeRequest(athletes, request, options.webhookUrl))
            .catch((error: unknown) => new Response(String(error), { status: 500 }));
        // A client that reuses an idle socket as the server closes it gets ECONNRESET.
        const headers = { ...Object.fromEntries(response.headers), connection: 'close' };
        serverResponse.writeHead(response.status, headers).end(await response.text());
    });
    await once(server.listen(options.port, options.host), 'listening');

    return {
        port: (server.address() as AddressInfo).port,
        athletes,
        async close() {
            server.close().closeAllConnections();
            await once(server, 'close');
        },
    };
}
