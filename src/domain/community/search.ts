/** In code points. */
const MAX_KEY_LENGTH = 20;
const MAX_KEY_COUNT = 200;
const MAX_TERM_COUNT = 8;

const APOSTROPHES = /['‘’ʼʻ]/g;

/** Lower-case letters that Unicode normalisation does not reduce to a base letter. */
const REPLACEMENTS_BY_LETTER: Record<string, string | undefined> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ħ: 'h',
    ı: 'i',
    ł: 'l',
    ς: 'σ',
};

/** Returns the words of `text` in lower case, without accents and cut to MAX_KEY_LENGTH. */
function extractWords(text: string): string[] {
    const unaccentedText = text.normalize('NFKD').toLowerCase().replace(/\p{M}/gu, '');
    const foldedText = Array.from(
        unaccentedText,
        (letter) => REPLACEMENTS_BY_LETTER[letter] ?? letter,
    ).join('');
    const words = foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
    return words.map((word) => Array.from(word).slice(0, MAX_KEY_LENGTH).join(''));
}

function listPrefixes(word: string): string[] {
    const letters = Array.from(word);
    return letters.map((_, index) => letters.slice(0, index + 1).join(''));
}

/**
 * Returns a profile's `searchKeys`: every prefix of every word of `displayName`. It is a map, because
 * a query can have many equality filters but only one `array-contains`.
 */
export function createSearchKeys(displayName: string): Record<string, true> {
    // An apostrophe both joins and separates words: "O'Neil" has the keys "oneil" and "neil".
    const words = [
        ...extractWords(displayName.replace(APOSTROPHES, '')),
        ...extractWords(displayName.replace(APOSTROPHES, ' ')),
    ];
    const keys = [...new Set(words.flatMap(listPrefixes))].slice(0, MAX_KEY_COUNT);
    return Object.fromEntries(keys.map((key) => [key, true]));
}

/**
 * Returns the keys that a profile must have to match `searchText`. A search queries `users` with
 * `searchKeys.{term} == true` for each term, and without `orderBy`, which would need an index per term.
 */
export function getSearchTerms(searchText: string): string[] {
    const words = extractWords(searchText.replace(APOSTROPHES, ''));
    return [...new Set(words)].slice(0, MAX_TERM_COUNT);
}

/** The local equivalent of the search query. A `searchText` without terms matches nothing. */
export function matchesSearch(displayName: string, searchText: string): boolean {
    const searchKeys = createSearchKeys(displayName);
    const terms = getSearchTerms(searchText);
    return terms.length > 0 && terms.every((term) => searchKeys[term] === true);
}
