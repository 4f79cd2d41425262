import { z } from 'zod';

import { MAX_COACH_NOTE_LENGTH } from '@/domain/schema';
import type { Sport } from '@/domain/schema/plan';

import type { SessionType } from './analysis/session-outline';
import { validateNote } from './note-rules';
import type { Statement } from './wording/statements';

const DEFAULT_TIMEOUT_MS = 10_000;

const SYSTEM_PROMPT = [
    'You are a kind, specific running and cycling coach.',
    'Write a note to the athlete from the JSON findings about one workout.',
    'Say what went well, where they drifted (only if a finding has the category "deviation"),',
    'and what to focus on next, following "advice". Findings are in order of priority.',
    `Write one paragraph of plain American English, at most ${MAX_COACH_NOTE_LENGTH} characters.`,
    'Cite at least one split by its name and number, as the findings do.',
    'Copy numbers and units exactly. Do not calculate, round or add any number.',
    'Mention heart rate only if a finding does. Never shame, and give no medical advice.',
].join(' ');

const completionSchema = z.object({
    choices: z
        .array(
            z.object({
                message: z.object({ content: z.string() }),
                // Any other reason marks a truncated or filtered reply.
                finish_reason: z.literal('stop').nullish(),
            }),
        )
        .min(1),
});

export interface LanguageModelSettings {
    /** The full URL of a chat-completions endpoint. */
    url: string;
    model: string;
    apiKey?: string;
    timeoutMs?: number;
}

/** The only workout data that is sent to the model. */
export interface ModelInput {
    sport: Sport;
    sessionType: SessionType;
    hasHeartRate: boolean;
    findings: Statement[];
    advice: string;
}

/** Rejects if the request fails or times out, or if the reply violates a rule of the note. */
export async function requestModelNote(
    { url, model, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS }: LanguageModelSettings,
    input: ModelInput,
): Promise<string> {
    const response = await fetch(url, {
        method: 'POST',
        headers: {
            'Content-Type': 'application/json',
            ...(apiKey ? { Authorization: `Bearer ${apiKey}` } : {}),
        },
        body: JSON.stringify({
            model,
            messages: [
                { role: 'system', content: SYSTEM_PROMPT },
                { role: 'user', content: JSON.stringify(input) },
            ],
        }),
        // The findings go only to the address that the operator configured.
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) throw new Error(`response.status must be 2xx, received ${response.status}`);

    const { choices } = completionSchema.parse(await response.json());
    const note = choices[0].message.content.replace(/\s+/g, ' ').trim();
    const findingsText = [...input.findings.map(({ text }) => text), input.advice].join(' ');
    validateNote(note, findingsText, input.hasHeartRate);
    return note;
}
