export * from "./calendar";
export * from "./clockTime";
export * from "./dateFormat";
export * from "./duration";
export { getFirstWeekday, getLocale } from "./locale";
export * from "./money";
export * from "./number";
export * from "./text";
export * from "./timestamp";
