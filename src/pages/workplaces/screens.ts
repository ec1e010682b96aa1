import { CreateWorkplaceScreen } from "./CreateWorkplaceScreen";
import { JoinWorkplaceScreen } from "./JoinWorkplaceScreen";
import { WorkplacesScreen } from "./WorkplacesScreen";

export const workplacesScreens = {
  Workplaces: WorkplacesScreen,
  JoinWorkplace: JoinWorkplaceScreen,
  CreateWorkplace: CreateWorkplaceScreen,
};
