import { parseReference } from './reference';

const BOOK_ORDINALS: Record<string, string> = { 1: 'First', 2: 'Second', 3: 'Third' };
const SINGLE_CHAPTER_BOOKS = ['Obadiah', 'Philemon', '2 John', '3 John', 'Jude'];

/** Converts the punctuation of `text` to ASCII: Festival spells out a word with any other byte. */
export function getSpokenText(text: string): string {
    return text
        .replace(/(?<=\p{L})’(?=\p{L})/gu, "'")
        .replace(/[“”‘’]/g, '')
        .replaceAll('—', ', ');
}

function getSpokenChapter(book: string, chapter: number): string {
    if (book === 'Psalm') return `Psalm ${chapter}`;
    // Festival pronounces "Job" as the common noun; festival-voice.scm defines "Jobe".
    const spokenBook =
        book === 'Job' ? 'Jobe' : book.replace(/^\d/, (digit) => BOOK_ORDINALS[digit]);
    return SINGLE_CHAPTER_BOOKS.includes(book) ? spokenBook : `${spokenBook}, chapter ${chapter}`;
}

/** `2 Timothy 4:7` becomes `Second Timothy, chapter 4, verse 7.` */
export function getSpokenReference(reference: string): string {
    const { book, chapter, firstVerse, lastVerse } = parseReference(reference);
    const spokenChapter = getSpokenChapter(book, chapter);
    if (firstVerse === lastVerse) return `${spokenChapter}, verse ${firstVerse}.`;
    const conjunction = lastVerse === firstVerse + 1 ? 'and' : 'through';
    return `${spokenChapter}, verses ${firstVerse} ${conjunction} ${lastVerse}.`;
}
