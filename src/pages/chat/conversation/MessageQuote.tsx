import type { ReactNode } from "react";

import { Stack, Text } from "../../../components";
import { createStyles, radii, spacing } from "../../../theme";
import { formatDateTime } from "../../../utils";
import { describeMessage, getSenderName } from "../messageText";
import { useConversation } from "./ConversationContext";
import type { ChatMessage } from "./timeline";

/** Shows which message a sheet is about. */
export function MessageQuote({ message }: { message: ChatMessage }): ReactNode {
  const styles = useStyles();
  const name = getSenderName(message, useConversation().ownId);
  return (
    <Stack gap="xs" style={styles.quote}>
      <Text variant="caption">
        {name} · {formatDateTime(message.sentAt)}
      </Text>
      <Text numberOfLines={3}>{describeMessage(message)}</Text>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quote: { padding: spacing.listItem, borderRadius: radii.control, backgroundColor: colors.input },
}));
