export const en = {
  username: 'User name',
  password: 'Password',
  passwordHint: 'At least 8 characters.',
  showPassword: 'Show password',
  signIn: {
    title: 'Sign in',
    lead: 'Share one care plan with everyone in your home.',
    submit: 'Sign in',
    forgot: 'Forgot your password?',
    other: 'Create an account',
  },
  signUp: {
    title: 'Create an account',
    lead: 'A user name and a password are all you need. There is no e-mail.',
    submit: 'Create account',
    other: 'I already have an account',
  },
  recover: {
    title: 'Set a new password',
    lead: 'Enter the recovery code that you saved. All your devices will be signed out.',
    code: 'Recovery code',
    codeHint: 'Lost it too? Whoever runs this server can reset your password.',
    password: 'New password',
    submit: 'Set new password',
    other: 'Back to sign-in',
  },
  recoveryCode: {
    title: 'Save your recovery code',
    lead: 'It is how you get back in if you forget your password. Write it down or keep it in a password manager.',
    once: 'It is shown only this once, and replaces any earlier code.',
    submit: 'I have saved it',
  },
  invite: {
    open: {
      title: 'You are invited',
      lead: 'Join this household to share the care of its animals and plants.',
    },
    used: {
      title: 'This invite has been used',
      lead: 'Each link works once. If it was you, sign in to the app. Otherwise ask for a new link.',
    },
    expired: { title: 'This invite has expired', lead: 'Ask the owner of the household for a new link.' },
    revoked: { title: 'This invite was withdrawn', lead: 'Ask the owner of the household for a new link.' },
    unknown: {
      title: 'This invite was not found',
      lead: 'Check that the whole link was copied, or ask for a new one.',
    },
    asCarer: 'You will join as a carer.',
    asSitter: 'You will join as a sitter, while they are away.',
    browser: 'Continue in the browser',
    app: 'Open in the app',
    home: 'Open Household Care',
  },
  problems: {
    request: { title: 'This page cannot be opened', lead: 'Go back to Household Care and start again.' },
    rate: { title: 'Too many attempts', lead: 'Wait a minute, then go back and try again.' },
    server: { title: 'Something went wrong', lead: 'The server had a problem. Go back and try again.' },
  },
  errors: {
    invitedOnly: 'This server is for invited people. Ask the owner of your household for an invite link.',
    usernameRequired: 'Enter a user name.',
    usernameTooLong: 'Use at most 60 characters.',
    usernameCharacters: 'Use only letters, digits, spaces and . _ - + @',
    usernameTaken: 'That name is taken on this server. Choose another, or sign in.',
    passwordTooShort: 'Use at least 8 characters.',
    passwordTooLong: 'Use at most 200 characters.',
    credentialsWrong: 'The user name or password is wrong.',
    recoveryCodeWrong: 'That code does not match this user name.',
    tooManyGuesses: 'Too many wrong passwords. Wait 15 minutes, or use your recovery code.',
  },
};

export type Messages = typeof en;
