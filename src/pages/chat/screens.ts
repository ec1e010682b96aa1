import { CommentsScreen } from "./CommentsScreen";
import { NewMessageScreen } from "./NewMessageScreen";
import { ThreadScreen } from "./ThreadScreen";

export const chatScreens = {
  Thread: ThreadScreen,
  Comments: CommentsScreen,
  NewMessage: NewMessageScreen,
};
