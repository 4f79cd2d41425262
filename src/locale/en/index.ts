import { auth } from './auth';
import { coaching } from './coaching';
import { common, errors, sync, tabs, units } from './common';
import { community } from './community';
import { connections } from './connections';
import { cues } from './cues';
import { home } from './home';
import { legal } from './legal';
import { onboarding } from './onboarding';
import { planSessions } from './plan-sessions';
import { plans } from './plans';
import { record, sensor } from './record';
import { settings } from './settings';
import { subscription } from './subscription';
import { verse } from './verse';
import { video } from './video';
import { widgets } from './widgets';
import { summary, workout } from './workout';
import { you } from './you';

export const en = {
    auth,
    coaching,
    common,
    community,
    connections,
    cues,
    errors,
    home,
    legal,
    onboarding,
    planSessions,
    plans,
    record,
    sensor,
    settings,
    subscription,
    summary,
    sync,
    tabs,
    units,
    verse,
    video,
    widgets,
    workout,
    you,
};
