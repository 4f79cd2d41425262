import { defineString } from 'firebase-functions/params';

import type { LanguageModelSettings } from './language-model';

const url = defineString('COACH_MODEL_URL', {
    description: 'A chat-completions endpoint; empty for composed notes',
    default: '',
});
const model = defineString('COACH_MODEL_NAME', { default: '' });
const apiKey = defineString('COACH_MODEL_API_KEY', { default: '' });

/** Call it in a handler: parameters have no value while the CLI loads the functions to deploy. */
export function readLanguageModelSettings(): LanguageModelSettings | undefined {
    if (url.value() === '') return undefined;
    return { url: url.value(), model: model.value(), apiKey: apiKey.value() || undefined };
}
