/**
 * Returns the fields of `patch` that differ from `current`, or `null` if none does. A form submits
 * all its fields, and an unchanged one must not overwrite an edit from another device.
 */
export function pickChangedFields<Patch extends object>(
    current: NoInfer<Patch>,
    patch: Patch,
): Partial<Patch> | null {
    const changedEntries = Object.entries(patch).filter(
        ([key, value]) => value !== undefined && value !== current[key as keyof Patch],
    );
    if (changedEntries.length === 0) return null;
    return Object.fromEntries(changedEntries) as Partial<Patch>;
}
