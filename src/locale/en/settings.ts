export const settings = {
    title: 'Settings',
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
