// Firestore's rules for choosing an index, which the emulator does not apply.
import { isDeepStrictEqual } from 'node:util';

import { fieldOverrides, indexes } from '../../firestore.indexes.json';

const EQUALITY_OPERATORS = ['==', 'in'];
const INEQUALITY_OPERATORS = ['<', '<=', '>', '>=', '!=', 'not-in'];

/** An index starts with `equalityPaths` in any order, and ends with `sortedFields`. */
function getRequiredFields({ filters, orders }) {
    const equalityPaths = [];
    const sortedFields = [...orders];
    for (const { fieldPath, operator } of filters) {
        if (EQUALITY_OPERATORS.includes(operator)) {
            equalityPaths.push(fieldPath);
        } else if (!INEQUALITY_OPERATORS.includes(operator)) {
            throw new RangeError(`operator ${operator} is not modelled`);
        } else if (!sortedFields.some((field) => field.fieldPath === fieldPath)) {
            sortedFields.push({ fieldPath, order: orders.at(-1)?.order ?? 'ASCENDING' });
        }
    }
    return { equalityPaths, sortedFields };
}

/** An override replaces the automatic indexes of its field and of that field's subfields. */
function hasSingleFieldIndex({ collectionId, queryScope }, { fieldPath, order = 'ASCENDING' }) {
    const override = fieldOverrides.find(
        (candidate) =>
            candidate.collectionGroup === collectionId &&
            (candidate.fieldPath === '*' || `${fieldPath}.`.startsWith(`${candidate.fieldPath}.`)),
    );
    if (!override) return queryScope === 'COLLECTION';
    return override.indexes.some(
        (index) => index.queryScope === queryScope && index.order === order,
    );
}

export function matchesCompositeIndex(query, { collectionGroup, queryScope, fields }) {
    const { equalityPaths, sortedFields } = getRequiredFields(query);
    const leadingPaths = fields.slice(0, equalityPaths.length).map(({ fieldPath }) => fieldPath);
    return (
        collectionGroup === query.collectionId &&
        queryScope === query.queryScope &&
        equalityPaths.every((fieldPath) => leadingPaths.includes(fieldPath)) &&
        isDeepStrictEqual(fields.slice(equalityPaths.length), sortedFields)
    );
}

export function hasIndex(query) {
    if (indexes.some((index) => matchesCompositeIndex(query, index))) return true;

    const { equalityPaths, sortedFields } = getRequiredFields(query);
    // Firestore merges single-field indexes if every filter is an equality.
    if (sortedFields.length === 0) {
        return equalityPaths.every((fieldPath) => hasSingleFieldIndex(query, { fieldPath }));
    }
    const hasOneField = equalityPaths.length === 0 && sortedFields.length === 1;
    return hasOneField && hasSingleFieldIndex(query, sortedFields[0]);
}
