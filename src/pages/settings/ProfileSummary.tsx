import type { ReactNode } from "react";

import { Avatar, Stack, Text } from "../../components";
import { useCurrentUser } from "../../services/session/AccountProvider";

export function ProfileSummary(): ReactNode {
  const { displayName, email } = useCurrentUser();

  return (
    <Stack gap="xs">
      <Stack align="center">
        <Avatar name={displayName} size={84} tone="accent" />
      </Stack>
      <Text role="heading" variant="heading" align="center">
        {displayName}
      </Text>
      <Text variant="meta" align="center">
        {email}
      </Text>
    </Stack>
  );
}
