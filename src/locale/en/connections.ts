export const connections = {
    health: {
        label: 'Save to {{storeName}}',
        hint: {
            undetermined: 'Allow access to sync',
            denied: 'Allow access in {{storeName}} to sync',
            unavailable: 'Get {{storeName}} to sync',
        },
    },
    strava: {
        title: 'Strava',
        status: { linked: 'Connected', unlinked: 'Connect', revoked: 'Reconnect' },
        autoSync: 'Send workouts to Strava',
        privacy: 'Strava gets the full route, and your Strava privacy settings apply there.',
        outcome: {
            linked: 'Strava is connected.',
            denied: 'Strava wasn’t connected.',
            scopeMissing: 'Allow Unweary to upload activities when Strava asks.',
        },
        disconnect: {
            title: 'Disconnect Strava?',
            message: 'Workouts that are already on Strava stay there.',
            confirm: 'Disconnect',
        },
        revocation: {
            title: 'Strava is no longer connected',
            reconnect: 'Connect again',
            dismiss: 'Leave it disconnected',
        },
        upload: {
            none: 'Send to Strava',
            pending: 'Sending to Strava…',
            offline: 'Will go to Strava when you’re online',
            done: 'View on Strava',
            failed: 'Couldn’t send to Strava',
        },
    },
    watch: {
        source: 'Watch',
        unclaimed: 'Is this workout from your watch yours?',
        claim: 'Add it',
        discard: { action: 'Not mine', title: 'Delete this {{type}}?', confirm: 'Delete {{type}}' },
    },
    deletion: {
        title: 'Delete account',
        heading: 'Delete your account?',
        description:
            'Your profile, workouts, routes, photos, plans, coach notes, follows, comments and reactions are removed for good. To keep your workouts, export them first.',
        subscription:
            'This doesn’t cancel a subscription. Cancel it in your App Store settings so you aren’t charged again.',
        appleHint: 'Apple will ask you to confirm that it’s you.',
        wrongPassword: 'That isn’t your password. Check it and try again.',
        submit: 'Delete my account',
        confirmTitle: 'Delete everything?',
        confirmMessage: 'Your account and all of its data will be deleted. This can’t be undone.',
        confirm: 'Yes, delete everything',
        complete: 'Your account has been deleted.',
    },
};
