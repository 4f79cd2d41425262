export interface VerseRange {
    book: string;
    chapter: number;
    firstVerse: number;
    lastVerse: number;
}

const REFERENCE_PATTERN = /^(.+) (\d+):(\d+)(?:-(\d+))?$/;

export function parseReference(reference: string): VerseRange {
    const match = REFERENCE_PATTERN.exec(reference);
    if (!match) {
        throw new SyntaxError(
            `reference must have the format "Book 1:2" or "Book 1:2-3", received "${reference}"`,
        );
    }
    const [, book, chapter, firstVerse, lastVerse = firstVerse] = match;
    return {
        book,
        chapter: Number(chapter),
        firstVerse: Number(firstVerse),
        lastVerse: Number(lastVerse),
    };
}

/** `1 Corinthians 9:24-25` becomes `1-corinthians-9-24-25.m4a`. */
export function getAudioFileName(reference: string): string {
    return `${reference.toLowerCase().replace(/[ :]/g, '-')}.m4a`;
}
