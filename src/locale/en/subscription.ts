export const subscription = {
    title: 'Train with a plan\nand a purpose',
    features: {
        plans: {
            title: '12 running and cycling plans',
            description: 'Built around your pace and your week',
        },
        guidance: {
            title: 'Live audio guidance',
            description: 'On your phone or your Apple Watch',
        },
        coachNotes: {
            title: 'A coach note after each session',
            description: 'What went well and what comes next',
        },
        scripture: { title: 'Scripture at the finish', description: 'Spoken as you cool down' },
    },
    offers: 'Subscription options',
    period: { year: 'per year', month: 'per month' },
    subscribe: 'Subscribe',
    conditions: 'Renews automatically until you cancel.\nRecording and community stay free.',
    restore: 'Restore',
    terms: 'Terms',
    privacy: 'Privacy',
    noOffers:
        'Subscriptions aren’t sold on this phone. If you subscribe on an iPhone, your plans work here too.',
    offersFailed: 'The store’s prices couldn’t be loaded.',
    offline: 'You’re offline. Connect to subscribe or restore.',
    outcome: {
        subscribed: 'You’re subscribed. Welcome!',
        pending: 'Your purchase is waiting for approval. Plans unlock as soon as it goes through.',
        cancelled: 'Purchase cancelled. You weren’t charged.',
        unverified: 'Your payment went through. Plans unlock as soon as we can confirm it.',
        otherAccount:
            'That subscription belongs to another Unweary account. Sign in with that one.',
        nothingToRestore: 'We didn’t find an active subscription to restore.',
        failed: 'The store couldn’t complete that. Try again, or tap Restore if you were charged.',
    },
    settings: {
        label: 'Subscription',
        status: { unknown: '—', free: 'Free', active: 'Active', lapsed: 'Ended' },
        paidThrough: 'Paid through {{date}}',
        restore: 'Restore purchases',
    },
};
