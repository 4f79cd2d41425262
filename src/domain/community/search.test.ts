import { createSearchKeys, getSearchTerms, matchesSearch } from './search';

test('creates a key for every prefix of every word', () => {
    expect(Object.keys(createSearchKeys('Vélo Run'))).toEqual([
        'v',
        've',
        'vel',
        'velo',
        'r',
        'ru',
        'run',
    ]);
});

test.each([
    ['Trail Runner', 'run'],
    ['Trail Runner', '  RUN   tr '],
    ['Équipe Vélo', 'velo equ'],
    ['Equipe Velo', 'VÉL'],
    ['Łódź Løper', 'lodz lop'],
    ['Straße', 'STRASSE'],
    ['İzmir', 'izm'],
    ['Trail-Runner', 'runner'],
    ['L’Équipe', "l'eq"],
    ['L’Équipe', 'leq'],
    ['L’Équipe', 'eq'],
    ['Бегун', 'БЕ'],
    ['ΑΣΤΡΟ', 'ΑΣ'],
    ['🏃Runner', 'run'],
    ['Ultramarathonlaufgemeinschaft', 'ultramarathonlaufgemein'],
])('%s matches %j', (displayName, searchText) => {
    expect(matchesSearch(displayName, searchText)).toBe(true);
});

test.each(['rail', 'trail walker', 'constructor', '', '🏃'])(
    'Trail Runner does not match %j',
    (searchText) => {
        expect(matchesSearch('Trail Runner', searchText)).toBe(false);
    },
);

test('omits the characters that are special in a field path from the terms', () => {
    expect(getSearchTerms('a.b/c*[d]~__e__')).toEqual(['a', 'b', 'c', 'd', 'e']);
});
