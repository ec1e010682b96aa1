// `renderApp` has its own module, because importing it loads every screen.
export { createFakeAdapters } from "../../dev/jest";
export * from "./actions";
export * from "./factories";
export * from "./FakeSocket";
export * from "./mockServer";
export * from "./render";
