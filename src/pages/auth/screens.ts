import { RequestCodeScreen } from "./RequestCodeScreen";
import { SignInScreen } from "./SignInScreen";
import { VerifyCodeScreen } from "./VerifyCodeScreen";

export const authScreens = {
  SignIn: SignInScreen,
  RequestCode: RequestCodeScreen,
  VerifyCode: VerifyCodeScreen,
};
