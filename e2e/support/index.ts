export { expect } from "@playwright/test";

export type { TestMember, TestUser } from "./Accounts";
export * from "./actions";
export { capture } from "./capture";
export { test } from "./fixtures";
export { START_TIME, TIME_ZONE } from "./TestClock";
