export const en = {
  tagline: "Your working day, with or without signal",
  email: "Email",
  password: "Password",
  signIn: "Sign in",
  noNetwork: "No network for first sign-in",
  accountHelp:
    "Your employer supplies your account. Ask your administrator if you forgot your password.",
  sessionEnd: {
    expired:
      "You were offline for more than 7 days. Sign in again; your unsent work is still on this phone.",
    revoked: "You were signed out. Sign in again; your unsent work is still on this phone.",
    disabled: "Your account was disabled. Ask your administrator.",
  },
};
