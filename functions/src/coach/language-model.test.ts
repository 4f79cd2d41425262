import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { warn } from 'firebase-functions/logger';

import { createCoachInput, SAMPLE_SESSIONS } from '../../../tests/support/guided-tracks';
import { createNoteWriter } from '.';

jest.mock('firebase-functions/logger', () => ({ warn: jest.fn() }));

const MODEL_NOTE = 'Kilometers 1 and 2 were steady at 6:15 /km. Keep that rhythm next time.';
const createInput = (hr) =>
    createCoachInput(SAMPLE_SESSIONS.easyRun, { finishSec: 900, getStep: () => ({ hr }) });
const input = createInput(null);

let server;
let requests;

/** Returns the settings of an endpoint on loopback that answers with `sendResponse`. */
async function startEndpoint(sendResponse) {
    requests = [];
    server = createServer(async (request, response) => {
        requests.push({ headers: request.headers, body: await json(request) });
        sendResponse(response);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return { url: `http://127.0.0.1:${server.address().port}/chat/completions`, model: 'coach' };
}

const createResponder =
    (content, finishReason = 'stop') =>
    (response) =>
        response.end(
            JSON.stringify({ choices: [{ message: { content }, finish_reason: finishReason }] }),
        );

afterEach(async () => {
    server.closeAllConnections();
    await once(server.close(), 'close');
    warn.mockClear();
});

test('returns the reply as one paragraph', async () => {
    const settings = await startEndpoint(createResponder(`${MODEL_NOTE.replace('. ', '.\n\n')}\n`));

    expect(await createNoteWriter(settings)(input)).toBe(MODEL_NOTE);
});

test.each([
    ['test-key', 'Bearer test-key'],
    [undefined, undefined],
])('apiKey %s sets the Authorization header to %s', async (apiKey, expectedHeader) => {
    const settings = await startEndpoint(createResponder(MODEL_NOTE));

    await createNoteWriter({ ...settings, apiKey })(input);

    expect(requests[0].headers.authorization).toBe(expectedHeader);
});

test('sends the model name and the findings', async () => {
    await createNoteWriter(await startEndpoint(createResponder(MODEL_NOTE)))(input);

    const { model, messages } = requests[0].body;
    expect(model).toBe('coach');
    expect(JSON.parse(messages[1].content)).toEqual({
        sport: 'run',
        sessionType: 'easy',
        hasHeartRate: false,
        findings: expect.arrayContaining([
            { type: 'cutShort', category: 'deviation', text: expect.stringContaining('15:00') },
        ]),
        advice: expect.any(String),
    });
});

test('sends no identifier or coordinate', async () => {
    await createNoteWriter(await startEndpoint(createResponder(MODEL_NOTE)))(input);

    expect(JSON.stringify(requests[0])).not.toMatch(/workout-1|\blat\b|\blng\b|-105|\d\.\d{4}/);
});

test('accepts heart rate that was recorded', async () => {
    const note = `${MODEL_NOTE} Your heart rate was 140 bpm.`;
    const settings = await startEndpoint(createResponder(note));

    expect(await createNoteWriter(settings)(createInput(140))).toBe(note);
});

test('accepts a reply of 600 characters', async () => {
    const settings = await startEndpoint(createResponder(MODEL_NOTE.padEnd(600, '!')));

    expect(await createNoteWriter(settings)(input)).toHaveLength(600);
});

test.each([
    ['601 characters', createResponder(MODEL_NOTE.padEnd(601, '!'))],
    ['an unknown pace', createResponder('Kilometer 1 took 6:14.')],
    ['an unknown split', createResponder('Kilometer 6 took 6:15.')],
    ['an unknown number word', createResponder(`${MODEL_NOTE} Add seven minutes.`)],
    ['unrecorded heart rate', createResponder(`${MODEL_NOTE} Your heart rate was calm.`)],
    ['no split number', createResponder('Nice run.')],
    ['empty content', createResponder('')],
    ['truncated content', createResponder(MODEL_NOTE, 'length')],
    ['no choices', (response) => response.end('{"choices":[]}')],
    ['invalid JSON', (response) => response.end('<html>')],
    ['status 500', (response) => response.writeHead(500).end()],
    ['a closed connection', (response) => response.destroy()],
])('uses the composed note after a reply with %s', async (_, sendResponse) => {
    const settings = await startEndpoint(sendResponse);

    expect(await createNoteWriter(settings)(input)).toBe(await createNoteWriter()(input));
});

test.each([
    ['headers', () => {}],
    ['body', (response) => response.write('{')],
])('uses the composed note after waiting timeoutMs for the %s', async (_, sendResponse) => {
    const settings = { ...(await startEndpoint(sendResponse)), timeoutMs: 100 };

    expect(await createNoteWriter(settings)(input)).toBe(await createNoteWriter()(input));
});

test('does not follow a redirect', async () => {
    const settings = await startEndpoint((response) =>
        response.writeHead(307, { Location: '/other' }).end(),
    );

    await createNoteWriter(settings)(input);

    expect(requests).toHaveLength(1);
});

test('logs the reason for using the composed note', async () => {
    const settings = await startEndpoint((response) => response.writeHead(401).end());

    await createNoteWriter(settings)(input);

    expect(warn).toHaveBeenCalledWith(expect.any(String), {
        reason: expect.stringContaining('401'),
    });
});
