export const legal = {
    terms: {
        title: 'Terms of use',
        sections: [
            {
                title: 'Subscription',
                text: 'Payment is charged to your App Store account. A subscription renews at the same price and period unless you cancel it in your App Store settings at least 24 hours before the period ends. Refunds are handled by Apple.',
            },
            {
                title: 'If it ends',
                text: 'Recording and your history stay free. Your plan goes on hold until you renew.',
            },
            {
                title: 'Your health',
                text: 'Plans are general training guidance, not medical advice. Check with a doctor before you start, stop if something hurts, and watch the road.',
            },
            {
                title: 'License',
                text: 'On iPhone, Apple’s standard license agreement for apps applies.',
            },
        ],
    },
    privacy: {
        title: 'Privacy',
        sections: [
            {
                title: 'What we store',
                text: 'Your email, name, settings, plans, subscription status and workouts, including routes, heart rate and photos, plus your follows, comments and reactions. They are kept on your phone and in your account, which runs on Google’s Firebase.',
            },
            {
                title: 'Who can see it',
                text: 'Workouts are private unless you share them. No other athlete ever gets your coordinates. Followers you approve see a shared workout’s figures, heart rate, notes, photos and the shape of its route, without the start and finish. Your display name and profile photo are visible to people who are signed in.',
            },
            {
                title: 'Location and steps',
                text: 'Location is used only to record a workout. Your step count never leaves your phone.',
            },
            {
                title: 'Other services',
                text: 'Workouts go to your phone’s health store, and to Strava, only with your permission. To write a coach note, a workout’s figures may be sent to a language-model provider, without your name or route.',
            },
            {
                title: 'Your choices',
                text: 'In Settings you can export your workouts, or delete your account and everything in it. If you subscribed, we keep Apple’s purchase number and the dates of refunds and later renewals, with no link to you.',
            },
            { title: 'No tracking', text: 'Unweary has no ads and no analytics.' },
        ],
    },
};
