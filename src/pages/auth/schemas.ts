import { string, type StringSchema } from "yup";

import { CODE_LENGTH } from "../../components";
import { i18n } from "../../i18n";
import { createTextSchema } from "../../utils";

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_NAME_LENGTH = 60;

/** Unlike other text, a password is not trimmed. */
function getPasswordLength(password: string): number {
  return Array.from(password.normalize("NFC")).length;
}

export const emailSchema = string()
  .trim()
  .required(() => i18n.t("auth.validation.emailRequired"))
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
    excludeEmptyString: true,
    message: () => i18n.t("auth.validation.emailInvalid"),
  });

export const passwordSchema = string().required(() => i18n.t("auth.validation.passwordRequired"));

export const newPasswordSchema = string()
  .test({
    message: () => i18n.t("auth.validation.passwordTooShort", { count: MIN_PASSWORD_LENGTH }),
    test: (password = "") => getPasswordLength(password) >= MIN_PASSWORD_LENGTH,
  })
  .test({
    message: () => i18n.t("common.validation.tooLong", { count: MAX_PASSWORD_LENGTH }),
    test: (password = "") => getPasswordLength(password) <= MAX_PASSWORD_LENGTH,
  });

export function createCodeSchema(incompleteMessage: string): StringSchema {
  return string().required(incompleteMessage).length(CODE_LENGTH, incompleteMessage);
}

/** The name of a person or a workplace. */
export function createNameSchema(requiredMessage: string): StringSchema {
  return createTextSchema({ maxLength: MAX_NAME_LENGTH, requiredMessage });
}
