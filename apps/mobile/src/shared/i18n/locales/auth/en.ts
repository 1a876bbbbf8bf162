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
  launching: "Opening your work",
  storeUnreadable: {
    title: "Your saved work could not be opened",
    message:
      "Nothing was deleted. Restart the phone or update Meterway, then try again. Do not uninstall the app.",
  },
  disabled: {
    title: "Your account was disabled",
    message: "Your unsent work is uploaded first, then you are signed out.",
    remaining_one: "{{count, number}} item left to send",
    remaining_other: "{{count, number}} items left to send",
  },
};
