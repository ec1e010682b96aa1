import { api } from "./api";
import { auth } from "./auth";
import { chat } from "./chat";
import { common } from "./common";
import { contracts } from "./contracts";
import { corrections } from "./corrections";
import { documents } from "./documents";
import { files } from "./files";
import { home } from "./home";
import { navigation } from "./navigation";
import { notifications } from "./notifications";
import { payroll } from "./payroll";
import { photos } from "./photos";
import { picker } from "./picker";
import { privacy } from "./privacy";
import { records } from "./records";
import { settings } from "./settings";
import { support } from "./support";
import { team } from "./team";
import { workplaces } from "./workplaces";

export const ko = {
  api,
  auth,
  chat,
  common,
  contracts,
  corrections,
  documents,
  files,
  home,
  navigation,
  notifications,
  payroll,
  photos,
  picker,
  privacy,
  records,
  settings,
  support,
  team,
  workplaces,
};
