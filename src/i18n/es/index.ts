import { api } from "./api";
import { auth } from "./auth";
import { chat } from "./chat";
import { common } from "./common";
import { contracts } from "./contracts";
import { corrections } from "./corrections";
import { files } from "./files";
import { navigation } from "./navigation";
import { settings } from "./settings";

export const es = {
  api,
  auth,
  chat,
  common,
  contracts,
  corrections,
  files,
  navigation,
  settings,
};
