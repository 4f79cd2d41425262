import { auth } from './auth';
import { common, errors, sync, tabs, units } from './common';
import { home } from './home';
import { onboarding } from './onboarding';
import { planSessions } from './plan-sessions';
import { record, sensor } from './record';
import { settings } from './settings';
import { verse } from './verse';
import { summary, workout } from './workout';
import { you } from './you';

export const en = {
    auth,
    common,
    errors,
    home,
    onboarding,
    planSessions,
    record,
    sensor,
    settings,
    summary,
    sync,
    tabs,
    units,
    verse,
    workout,
    you,
};
