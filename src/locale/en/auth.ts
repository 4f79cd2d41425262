export const auth = {
    welcome: {
        motto: 'Run and not\ngrow weary.',
        description: 'Training plans, workout tracking and a daily word of scripture.',
        continueWithEmail: 'Continue with email',
        signingIn: 'Signing in',
    },
    email: 'Email',
    password: 'Password',
    passwordHint: 'At least {{count}} characters.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    validation: {
        email: 'Enter an email address, like name@example.com.',
        passwordMissing: 'Enter your password.',
        passwordTooShort: 'Use at least {{count}} characters.',
    },
    signUp: {
        title: 'Create your account',
        description: 'Your workouts stay private until you choose to share them.',
        submit: 'Create account',
        switch: 'I already have an account',
    },
    signIn: {
        title: 'Welcome back',
        description: 'Sign in to pick up where you left off.',
        submit: 'Sign in',
        forgotPassword: 'Forgot password?',
        switch: 'Create a new account',
    },
    reset: {
        title: 'Reset your password',
        description: 'We’ll email you a link to choose a new one.',
        submit: 'Send reset link',
        sentTitle: 'Check your email',
        sentMessage: 'If there’s an account for {{email}}, a reset link is on its way.',
        backToSignIn: 'Back to sign in',
    },
};
