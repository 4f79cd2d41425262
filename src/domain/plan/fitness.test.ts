import { suggestEasierTemplate } from './fitness';

test.each([
    ['first-marathon', { recent5kSec: 1800 }, null],
    ['first-marathon', { recent5kSec: 2160 }, 'first-half-marathon'],
    ['first-marathon', { recent5kSec: 3000 }, 'first-5k'],
    ['first-marathon', {}, null],
    ['first-5k', { recent5kSec: 3600 }, null],
    ['first-century', { longestRideKm: 40 }, null],
    ['first-century', { longestRideKm: 30 }, 'first-metric-century'],
    ['first-century', { longestRideKm: 10 }, 'first-long-ride'],
])('suggestEasierTemplate(%s, %j) is %s', (templateKey, fitnessInput, expectedKey) => {
    expect(suggestEasierTemplate(templateKey, fitnessInput)).toBe(expectedKey);
});
