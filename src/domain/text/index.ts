/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
    return text.trim().replace(/\s+/g, ' ');
}

/** Accepts a decimal point or comma and surrounding spaces. Returns NaN for any other `text`. */
export function parseDecimal(text: string): number {
    const normalizedText = text.trim().replace(',', '.');
    return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}
