import { MAX_COACH_NOTE_LENGTH } from '@/domain/schema';

const SPLIT_CITATION_PATTERN = /\b(?:mile|kilometer)s? \d/i;
const HEART_RATE_PATTERN = /\b(?:heart\w*|pulse|hr|beats|cardiac)\b|bpm/i;
/** A pace, a time or a decimal is one number: "8:41" does not permit "41". */
const NUMBER_OR_WORD_PATTERN = /\d+(?:[:.,]\d+)*|[a-z]+/g;

/** "One" is absent because it is usually a pronoun. */
const NUMBER_WORDS = new Map(
    Object.entries({
        two: 2,
        three: 3,
        four: 4,
        five: 5,
        six: 6,
        seven: 7,
        eight: 8,
        nine: 9,
        ten: 10,
        eleven: 11,
        twelve: 12,
        thirteen: 13,
        fourteen: 14,
        fifteen: 15,
        sixteen: 16,
        seventeen: 17,
        eighteen: 18,
        nineteen: 19,
        twenty: 20,
        thirty: 30,
        forty: 40,
        fifty: 50,
        sixty: 60,
        seventy: 70,
        eighty: 80,
        ninety: 90,
        hundred: 100,
        thousand: 1000,
    }),
);

export function hasSplitCitation(text: string): boolean {
    return SPLIT_CITATION_PATTERN.test(text);
}

function extractNumbers(text: string): string[] {
    const tokens = text.toLowerCase().match(NUMBER_OR_WORD_PATTERN) ?? [];
    return tokens
        .map((token) => String(NUMBER_WORDS.get(token) ?? token))
        .filter((token) => /^\d/.test(token));
}

/** Throws a RangeError that names the first rule that `note` violates. */
export function validateNote(note: string, findingsText: string, hasHeartRate: boolean): void {
    if (note.length > MAX_COACH_NOTE_LENGTH) {
        throw new RangeError(
            `note.length must be at most ${MAX_COACH_NOTE_LENGTH}, received ${note.length}`,
        );
    }
    if (!hasSplitCitation(note)) throw new RangeError('note must cite a split number');
    if (!hasHeartRate && HEART_RATE_PATTERN.test(note)) {
        throw new RangeError('note mentions heart rate, but hasHeartRate is false');
    }

    const knownNumbers = new Set(extractNumbers(findingsText));
    const unknownNumber = extractNumbers(note).find((number) => !knownNumbers.has(number));
    if (unknownNumber !== undefined) {
        throw new RangeError(`note contains ${unknownNumber}, which is absent from the findings`);
    }
}
