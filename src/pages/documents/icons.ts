import {
  Award,
  Card,
  DocumentText,
  Global,
  Health,
  Personalcard,
  type Icon,
} from "iconsax-react-nativejs";

import type { DocumentIcon } from "../../api/generated/types.gen";

export const DOCUMENT_ICONS: Record<DocumentIcon, Icon> = {
  general: DocumentText,
  identity: Personalcard,
  permit: Global,
  health: Health,
  bank: Card,
  certificate: Award,
};
