export const signIn = {
  offline: 'You’re offline. Connect to sign in.',
  email: {
    title: 'What’s your email?',
    message:
      'We’ll send you a six-digit code. No password needed, whether you’re new or returning.',
    label: 'Email',
    placeholder: 'you@example.com',
    submit: 'Send code',
    submitting: 'Sending…',
    legal: 'By continuing, you agree to our Terms and Privacy Policy.',
  },
  code: {
    title: 'Check your inbox',
    message: 'Enter the code we sent to\n%{email}',
    label: 'Six-digit code',
    hint: 'It works for 10 minutes. Not there? Check your spam folder.',
    submit: 'Sign in',
    submitting: 'Signing in…',
    resend: 'Send a new code',
    resendCountdown: 'New code in %{seconds} s',
    resent: 'A new code is on its way. Use the newest email.',
    changeEmail: 'Use a different email',
  },
  errors: {
    invalidEmail: 'That doesn’t look like an email address. Check it for typos.',
    invalidCode: 'That code isn’t right. Check the newest email and try again.',
    expiredCode: 'That code has expired. Ask for a new one.',
    tooManyAttempts: 'Too many tries with that code. Ask for a new one.',
    tooManyRequests: 'That’s a lot of codes for now. Please wait a while, then try again.',
    mailUnavailable: 'We couldn’t send the email. Check the address, or try again in a moment.',
  },
};
