import { useNavigation } from "@react-navigation/native";
import { Key, Shop, ShopAdd, TickCircle } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge, DividedRows, ListRow, playHaptic, RowGroup } from "../../components";
import { useUnreadCounts } from "../../services/chat/hooks";
import { useAccount } from "../../services/session/AccountProvider";
import { useTheme } from "../../theme";
import { useEnterWorkplace } from "./useEnterWorkplace";

interface RowsProps {
  /** Closes the sheet that holds the rows. Without it, the rows get their own card. */
  onCloseSheet?: () => void;
}

/** The user's workplaces, former ones last. */
export function MembershipRows({ onCloseSheet }: RowsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const account = useAccount();
  const enterWorkplace = useEnterWorkplace();
  const unreadCounts = useUnreadCounts();
  const Container = onCloseSheet ? DividedRows : RowGroup;
  const memberships = [...account.memberships].sort(
    (left, right) => Number(right.active) - Number(left.active),
  );

  return (
    <Container>
      {memberships.map((membership) => {
        const { id, workplace, role, active } = membership;
        const isSelected = id === account.membership?.id;
        return (
          <ListRow
            key={id}
            role={account.membership ? "radio" : "button"}
            aria-checked={account.membership ? isSelected : undefined}
            icon={Shop}
            tone={active ? "accent" : "neutral"}
            title={workplace.name}
            subtitle={t(`workplaces.roles.${active ? role : "former"}`)}
            trailing={
              isSelected ? (
                <TickCircle size={22} variant="Bold" color={colors.primary} />
              ) : (
                <Badge count={unreadCounts.byWorkplaceId[workplace.id]} />
              )
            }
            chevron={!account.membership}
            onPress={() => {
              playHaptic("selection");
              onCloseSheet?.();
              enterWorkplace(membership);
            }}
          />
        );
      })}
    </Container>
  );
}

export function AddWorkplaceRows({ onCloseSheet }: RowsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const Container = onCloseSheet ? DividedRows : RowGroup;

  function openForm(name: "JoinWorkplace" | "CreateWorkplace"): void {
    onCloseSheet?.();
    navigation.navigate(name);
  }

  return (
    <Container>
      <ListRow
        icon={Key}
        tone="success"
        title={t("workplaces.join.title")}
        subtitle={t("workplaces.join.description")}
        onPress={() => openForm("JoinWorkplace")}
      />
      <ListRow
        icon={ShopAdd}
        tone="info"
        title={t("workplaces.create.title")}
        subtitle={t("workplaces.create.description")}
        onPress={() => openForm("CreateWorkplace")}
      />
    </Container>
  );
}
