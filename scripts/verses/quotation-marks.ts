/** A ’ after a letter is an apostrophe (don’t, Moses’), so the pattern excludes it. */
const QUOTATION_MARK_PATTERN = /[“”‘]|(?<!\p{L})’/gu;
const OPENING_MARK_BY_CLOSING_MARK: Record<string, string | undefined> = { '”': '“', '’': '‘' };

/** Removes each quotation mark whose counterpart is outside `text`. */
export function removeUnmatchedQuotationMarks(text: string): string {
    const openingIndexes: number[] = [];
    const matchedIndexes = new Set<number>();
    for (const { 0: mark, index } of text.matchAll(QUOTATION_MARK_PATTERN)) {
        const expectedOpeningMark = OPENING_MARK_BY_CLOSING_MARK[mark];
        const openingIndex = openingIndexes.at(-1);
        if (!expectedOpeningMark) {
            openingIndexes.push(index);
        } else if (openingIndex !== undefined && text[openingIndex] === expectedOpeningMark) {
            openingIndexes.pop();
            matchedIndexes.add(openingIndex).add(index);
        }
    }
    return text
        .replace(QUOTATION_MARK_PATTERN, (mark, index: number) =>
            matchedIndexes.has(index) ? mark : '',
        )
        .replace(/ {2,}/g, ' ')
        .trim();
}
