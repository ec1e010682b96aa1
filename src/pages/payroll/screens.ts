import { UnsettledScreen } from "./UnsettledScreen";

export const payrollScreens = { PayrollReview: UnsettledScreen };
