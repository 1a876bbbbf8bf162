export const en = {
  sections: {
    phone: "This phone",
    account: "Account",
  },
  language: "Language",
  version: "Version {{version}}",
  password: {
    title: "Change password",
    temporary: "Yours is still the temporary one",
    current: "Current password",
    new: "New password",
    hint: "At least {{minimum}} characters. A few words together work well.",
    otherPhones: "You stay signed in here and are signed out on other phones.",
    save: "Save new password",
    saved: "Password changed",
  },
  signOut: {
    title: "Sign out",
    question: "Sign out?",
    message: "All your work has been sent. You will need a connection to sign in again.",
    blockedTitle: "Some work has not been sent",
    blockedMessage_one:
      "{{count, number}} report, photo, draft or change is only on this phone. Signing out deletes it for good.",
    blockedMessage_other:
      "{{count, number}} reports, photos, drafts or changes are only on this phone. Signing out deletes them for good.",
    confirmLoss: "Delete and sign out",
    stay: "Stay signed in",
  },
};
