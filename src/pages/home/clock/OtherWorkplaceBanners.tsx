import { Timer1 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { useOpenShifts } from "../../../services/taps/useOpenShifts";
import { formatDateTime } from "../../../utils";
import { useEnterWorkplace } from "../../workplaces/useEnterWorkplace";

/** The clock shows one workplace, so "Off" would hide a shift that is open at another. */
export function OtherWorkplaceBanners(): ReactNode {
  const { t } = useTranslation();
  const selectedId = useMembership().id;
  const enterWorkplace = useEnterWorkplace();
  return useOpenShifts()
    ?.filter(({ membership }) => membership.id !== selectedId)
    .map(({ membership, startedAt }) => (
      <Banner
        key={membership.id}
        tone="info"
        icon={Timer1}
        title={t("home.otherWorkplace.title", { workplace: membership.workplace.name })}
        message={t("records.openShift", { time: formatDateTime(startedAt.timestamp, "weekday") })}
        action={{
          label: t("home.otherWorkplace.action"),
          onPress: () => enterWorkplace(membership),
        }}
      />
    ));
}
