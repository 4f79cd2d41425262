import { collapseWhitespace, parseDecimal } from '.';

test('collapseWhitespace trims and joins words with one space', () => {
    expect(collapseWhitespace(' Easy \n\u00A0run ')).toBe('Easy run');
});

test.each([
    ['42.5', 42.5],
    [' 42,5 ', 42.5],
    ['42.', 42],
    ['', NaN],
    ['1e3', NaN],
    ['4,2,5', NaN],
])('parseDecimal reads "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
});
