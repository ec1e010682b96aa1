import { VerifyCodeScreen } from "../auth/VerifyCodeScreen";
import { AppearanceScreen } from "./AppearanceScreen";
import { LanguageScreen } from "./LanguageScreen";
import { PasswordScreen } from "./PasswordScreen";
import { ProfileScreen } from "./ProfileScreen";
import { AccountSettingsScreen } from "./SettingsScreen";

export const settingsScreens = {
  AccountSettings: AccountSettingsScreen,
  Profile: ProfileScreen,
  Password: PasswordScreen,
  ConfirmIdentity: VerifyCodeScreen,
  Appearance: AppearanceScreen,
  Language: LanguageScreen,
};
