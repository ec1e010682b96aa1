import type { ReactNode } from "react";

import { Row, Skeleton, SkeletonGroup } from "../../../components";
import { radii } from "../../../theme";
import { AVATAR_SIZE, BUBBLE_RADIUS } from "./bubbleMetrics";

const BUBBLES = [
  { isOwn: false, width: "62%", height: 62 },
  { isOwn: false, width: "44%", height: 41 },
  { isOwn: true, width: "58%", height: 62 },
  { isOwn: false, width: "68%", height: 41 },
  { isOwn: true, width: "36%", height: 41 },
] as const;

export function ConversationSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      {BUBBLES.map(({ isOwn, ...size }, index) => (
        <Row key={index} gap="sm" align="flex-end" justify={isOwn ? "flex-end" : "flex-start"}>
          {!isOwn && <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.full} />}
          <Skeleton {...size} radius={BUBBLE_RADIUS} />
        </Row>
      ))}
    </SkeletonGroup>
  );
}
