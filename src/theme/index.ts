export * from "./appearance";
export * from "./colors";
export * from "./layout";
export * from "./ThemeProvider";
export * from "./typography";
export * from "./useCompactLayout";
export * from "./useNavigationTheme";
export * from "./useReduceMotion";
export { createStyles, useTheme } from "./useTheme";
