import { type ComponentType, createContext } from "react";

import type { PasswordSignIn } from "../../api/generated/types.gen";

export interface SignInFooterProps {
  onSignIn: (credentials: PasswordSignIn) => void;
}

export const SignInFooterContext = createContext<{
  SignInFooter?: ComponentType<SignInFooterProps>;
}>({});
