import { findDevModules } from './bundle-modules';

test('finds modules from dev/ and tests/', () => {
    const modulePaths = ['/index.ts', '/dev/fakeClock.ts', '/tests/support/emulators.ts'];

    expect(findDevModules(modulePaths)).toEqual([
        '/dev/fakeClock.ts',
        '/tests/support/emulators.ts',
    ]);
});

test('ignores a dev directory inside a package', () => {
    expect(findDevModules(['/index.ts', '/node_modules/expo/src/dev/index.ts'])).toEqual([]);
});

test('rejects paths that do not start at the project root', () => {
    expect(() => findDevModules(['/app/index.ts', '/app/dev/fakeClock.ts'])).toThrow(
        'modulePaths must include "/index.ts"',
    );
});
