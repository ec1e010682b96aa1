import { Lock } from "iconsax-react-nativejs";
import type { ComponentProps, ReactNode } from "react";

import { FormTextField } from "../../components";

export function PasswordField<Values>(
  props: ComponentProps<typeof FormTextField<Values>>,
): ReactNode {
  return (
    <FormTextField
      icon={Lock}
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
