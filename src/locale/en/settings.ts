export const settings = {
    title: 'Settings',
    name: 'Name',
    units: 'Units',
    defaultVisibility: 'New workouts',
    firstWeekday: 'Week starts on',
    appearance: { label: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
    maxHr: {
        title: 'Max heart rate',
        description:
            'Your heart rate zones are based on this. Use the highest rate you’ve seen in an all-out effort, or 220 minus your age as a rough guide.',
        label: 'Beats per minute',
        hint: 'Leave it empty to use {{maxHr}}.',
        outOfRange: 'Enter a number from {{min}} to {{max}}.',
    },
    reminders: {
        title: 'Reminders',
        verse: 'The day’s verse, every day',
        trainingTitle: 'Training days',
        training: 'When your plan has a workout',
        time: 'Time',
        denied: 'Notifications are off for Unweary, so reminders can’t reach you.',
    },
    export: {
        action: 'Export my workouts',
        title: 'Your export',
        complete: 'All done. The ZIP has one GPX file per workout.',
        progress:
            '{{exportedCount}} of {{totalCount}} done. You’ll get a ZIP with one GPX file per workout.',
        empty: 'There’s nothing to export yet. Record a workout first.',
        downloadFailed:
            'Some of your data isn’t on this phone yet. Check your connection and try again.',
    },
    about: {
        title: 'About and credits',
        version: 'Version {{version}}',
        scripture: {
            title: 'Scripture',
            credit: 'From the World English Bible, which is in the public domain. “World English Bible” is a trademark of eBible.org. The daily passages were selected by an AI model.',
        },
        voice: {
            title: 'Reading voice',
            credit: 'A synthetic voice, made with the Festival Speech Synthesis System (© University of Edinburgh) and the CMU ARCTIC SLT voice (© Carnegie Mellon University, Nagoya Institute of Technology and Tokyo Institute of Technology).',
        },
        fonts: {
            title: 'Typefaces',
            credit: 'Inter by Rasmus Andersson and Newsreader by Production Type, under the SIL Open Font License.',
        },
        icons: { title: 'Icons', credit: 'Lucide, under the ISC License.' },
    },
    signOut: {
        action: 'Sign out',
        confirm: 'Yes, sign out',
        confirmAnyway: 'Sign out anyway',
        unsyncedChanges:
            'Some changes haven’t synced yet. They stay on this phone and sync when you next sign in here.',
        title: 'Sign out of Unweary?',
        message: 'Your workouts are backed up and will be here when you return.',
        unsynced_one:
            '{{count}} workout hasn’t synced yet. It stays on this phone and syncs when you next sign in here.',
        unsynced_other:
            '{{count}} workouts haven’t synced yet. They stay on this phone and sync when you next sign in here.',
        recording:
            'Your recording will stop. You can resume or save it when you next sign in on this phone.',
    },
};
