export const auth = {
  email: 'Email',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  existingAccount: 'I already have an account',
  countries: {
    AT: 'Austria',
    CH: 'Switzerland',
    DE: 'Germany',
    GB: 'United Kingdom',
    IE: 'Ireland',
  },
  welcome: {
    tagline: 'Your companion for life with a hormonal coil',
    features: {
      diary: {
        title: 'Log spotting and bleeding',
        caption: 'A private diary, one tap a day',
      },
      learn: { title: 'Understand your body', caption: 'Clear answers, short videos and tips' },
      prediction: { title: 'See what may come', caption: 'A six-month prediction after 90 days' },
    },
    country: 'Country',
    countryPlaceholder: 'Choose a country',
    countryHint: 'Where you were given your code',
    code: 'Access code',
    codeHint: '8 characters, from your healthcare professional',
  },
  signUp: {
    title: 'Create your account',
    subtitle: 'Your diary stays on this phone unless you choose to share it.',
    passwordHint: 'At least {{minLength}} characters. A few words work well.',
    acceptTerms: 'I accept the terms of use and have read the privacy notice.',
    acceptMedicalNotice:
      'I understand that Ebba does not replace advice from a healthcare professional.',
    submit: 'Create account',
    changeCode: 'Enter another code',
  },
  signIn: {
    signedOut: {
      title: 'Welcome back',
      subtitle: 'Sign in with your email and password.',
      leave: 'Create an account',
    },
    sessionExpired: {
      title: 'Please sign in again',
      subtitle:
        'Your diary is safe on this phone and works without signing in. Unlocking the prediction, new content, feedback and the study wait until you do.',
      leave: 'Continue with my diary',
    },
    forgotPassword: 'Forgot password?',
  },
  reset: {
    title: 'Reset your password',
    subtitle: 'We will email you a link to choose a new one. Your diary stays as it is.',
    submit: 'Send link',
    sentTitle: 'Check your email',
    sentMessage:
      'If {{email}} has an Ebba account, a link is on its way. It works for one hour. Look in your spam folder too.',
    backToSignIn: 'Back to sign-in',
    sendAgain: 'Send again or change address',
  },
  errors: {
    countryRequired: 'Choose your country.',
    codeMalformed: 'Enter the 8 letters and digits of your code.',
    codeNotRecognised: 'Code not recognised – ask your healthcare professional.',
    emailRequired: 'Enter your email address.',
    emailInvalid: 'Enter an address like name@example.org.',
    emailTaken: 'This address already has an account. Sign in instead.',
    passwordRequired: 'Enter your password.',
    passwordTooShort: 'Use at least {{minLength}} characters.',
    passwordTooLong: 'Use at most {{maxLength}} characters.',
    passwordTooCommon: 'This password is too easy to guess. Choose another.',
    credentialsInvalid: 'The email or password is not right.',
    agreementRequired: 'Tick this box to create your account.',
  },
};
