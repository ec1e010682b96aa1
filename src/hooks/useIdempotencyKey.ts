import { randomUUID } from "expo-crypto";
import { useRef } from "react";

type AddIdempotencyKey = <Body extends object>(body: Body) => Body & { idempotencyKey: string };

/**
 * Returns a function that adds an `idempotencyKey` to a request body.
 *
 * A retry of the same body keeps its key, so that it creates nothing twice. An edited body gets a
 * new key, because the server would answer the old key with the old content and drop the edit.
 */
export function useIdempotencyKey(): AddIdempotencyKey {
  const lastRequest = useRef<{ serializedBody: string; idempotencyKey: string }>(undefined);

  return (body) => {
    const serializedBody = JSON.stringify(body);
    if (lastRequest.current?.serializedBody !== serializedBody) {
      lastRequest.current = { serializedBody, idempotencyKey: randomUUID() };
    }
    return { ...body, idempotencyKey: lastRequest.current.idempotencyKey };
  };
}
