import { settingsPatchSchema, settingsSchema } from './user';

test('parses settings without toggles with stravaAutoSync off and healthSync on', () => {
    const settings = settingsSchema.parse({
        units: 'mi',
        defaultVisibility: 'private',
        firstWeekday: 1,
        maxHr: null,
        routePrivacySeed: 1,
    });

    expect(settings).toMatchObject({ stravaAutoSync: false, healthSync: true });
});

test('adds no default to a settings patch', () => {
    expect(settingsPatchSchema.parse({ units: 'km' })).toEqual({ units: 'km' });
});
