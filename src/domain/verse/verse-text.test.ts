import verses from '../../../assets/verses/verses.json';

/** `John 15:12-13` becomes `['John 15:12', 'John 15:13']`. */
function expandReference(reference) {
    const [bookAndChapter, range] = reference.split(':');
    const [firstVerse, lastVerse = firstVerse] = range.split('-').map(Number);
    return Array.from(
        { length: lastVerse - firstVerse + 1 },
        (_, index) => `${bookAndChapter}:${firstVerse + index}`,
    );
}

function findDuplicates(values) {
    return values.filter((value, index) => values.indexOf(value) !== index);
}

function hasUnmatchedQuotationMark(text) {
    const textWithoutApostrophes = text.replace(/(?<=\w)’/g, '');
    const textWithoutMatchedMarks = textWithoutApostrophes
        .replace(/‘([^‘’]*)’/g, '$1')
        .replace(/“([^“”]*)”/g, '$1');
    return /[“”‘’]/.test(textWithoutMatchedMarks);
}

describe('verses.json', () => {
    test('lists dayOfYear 1 to 366 in order', () => {
        const expectedDays = Array.from({ length: 366 }, (_, index) => index + 1);

        expect(verses.map(({ dayOfYear }) => dayOfYear)).toEqual(expectedDays);
    });

    test('has no overlapping references', () => {
        const references = verses.flatMap(({ reference }) => expandReference(reference));

        expect(findDuplicates(references)).toEqual([]);
    });

    test('has no duplicate text', () => {
        expect(findDuplicates(verses.map(({ text }) => text))).toEqual([]);
    });
});

describe('the text of every verse', () => {
    test('has at most 280 characters', () => {
        expect(verses.filter(({ text }) => text.length > 280)).toEqual([]);
    });

    test('starts with an uppercase letter', () => {
        expect(verses.filter(({ text }) => !/^[“‘]*[A-Z]/.test(text))).toEqual([]);
    });

    test('ends with terminal punctuation', () => {
        expect(verses.filter(({ text }) => !/[.!?][”’]*$/.test(text))).toEqual([]);
    });

    test('has balanced quotation marks', () => {
        expect(verses.filter(({ text }) => hasUnmatchedQuotationMark(text))).toEqual([]);
    });

    test('has no consecutive whitespace', () => {
        expect(verses.filter(({ text }) => /\s\s/.test(text))).toEqual([]);
    });

    test('has no musical direction or psalm heading', () => {
        const pattern = /Selah|Chief Musician|music director|A Psalm|A Song of|By David/;

        expect(verses.filter(({ text }) => pattern.test(text))).toEqual([]);
    });
});
