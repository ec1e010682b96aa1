import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ThreadMemberResponse } from "../../../api/generated/types.gen";
import { Avatar, RowContent, Sheet, Stack, Text } from "../../../components";
import { splitByReadState } from "../../../services/chat/history";
import { useThreadHistory } from "../../../services/chat/hooks";
import type { MessageSheetProps } from "./ConversationContext";

const AVATAR_SIZE = 34;

interface MemberSectionProps {
  title: string;
  members: ThreadMemberResponse[];
}

function MemberSection({ title, members }: MemberSectionProps): ReactNode {
  if (members.length === 0) return null;
  return (
    <Stack role="group" aria-label={title}>
      <Text role="heading" variant="meta" weight="semibold">
        {title}
      </Text>
      {members.map(({ membershipId, displayName }) => (
        <RowContent
          key={membershipId}
          leading={<Avatar name={displayName} size={AVATAR_SIZE} />}
          title={displayName}
        />
      ))}
    </Stack>
  );
}

export function ReadersSheet({ message, ...sheetProps }: MessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { members } = useThreadHistory(message.threadId);
  const { readers, nonReaders } = splitByReadState(members, message);
  const emptyMessage = members.length > 0 ? t("chat.readers.empty") : t("chat.readers.unknown");
  return (
    <Sheet
      {...sheetProps}
      title={t("chat.readers.title")}
      message={readers.length + nonReaders.length === 0 ? emptyMessage : undefined}
    >
      <Stack gap="xl">
        <MemberSection
          title={t("chat.message.readBy", { count: readers.length })}
          members={readers}
        />
        <MemberSection title={t("chat.readers.notRead")} members={nonReaders} />
      </Stack>
    </Sheet>
  );
}
