import { createHash } from 'node:crypto';

export type TemplateValues = Record<string, string | number>;

/** Returns the same variant for the same `seed` and `key`. */
export function selectVariant<Variant>(
    variants: readonly Variant[],
    seed: string,
    key: string,
): Variant {
    const hash = createHash('sha256').update(`${seed}:${key}`).digest().readUInt32BE();
    return variants[hash % variants.length];
}

/** Replaces each `{name}`. Throws a RangeError if `values` lacks one. */
export function fillTemplate(template: string, values: TemplateValues): string {
    return template.replace(/\{(\w+)\}/g, (_, name: string) => {
        if (!(name in values)) throw new RangeError(`values.${name} is required by "${template}"`);
        return String(values[name]);
    });
}

export function fillSentence(template: string, values: TemplateValues): string {
    const sentence = fillTemplate(template, values);
    return sentence[0].toUpperCase() + sentence.slice(1);
}
