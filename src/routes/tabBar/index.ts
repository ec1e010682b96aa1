export { createTabIcon } from "./createTabIcon";
export { TabBar } from "./TabBar";
