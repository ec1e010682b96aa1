import type {
  JoinRequest,
  JoinResponse,
  MessageResponse,
  ReadEvent,
  ReadRequest,
  SendRequest,
} from "../../api/generated/types.gen";

declare module "../../api/socket" {
  interface ServerEvents {
    "message:new": MessageResponse;
    "message:deleted": MessageResponse;
    "message:read": ReadEvent;
  }
  interface ClientEvents {
    join: { payload: JoinRequest; result: JoinResponse };
    "message:send": { payload: SendRequest; result: MessageResponse };
    "message:read": { payload: ReadRequest; result: ReadEvent };
  }
}
