import { InquiryFormScreen } from "./InquiryFormScreen";
import { SupportScreen } from "./SupportScreen";

export const supportScreens = { Support: SupportScreen, InquiryForm: InquiryFormScreen };
