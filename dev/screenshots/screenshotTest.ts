export { expect } from "@playwright/test";
export { demoTest as test } from "../browser/demoTest";
export { fillField, pressButton, pressTab } from "../browser/pageActions";
export { signIn } from "../browser/signIn";
export { DEMO_LOGINS } from "../demo/logins";
export { captureAtText, captureMoment, captureVariants } from "./captureVariants";
