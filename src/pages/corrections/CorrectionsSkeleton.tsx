import type { ReactNode } from "react";

import { ButtonRow, Card, Row, Skeleton, SkeletonGroup, Stack } from "../../components";
import { radii, sizes } from "../../theme";

/** Two cards in the layout of `CorrectionCard`. */
export function CorrectionsSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      {[130, 100].map((nameWidth) => (
        <Card key={nameWidth}>
          <Row>
            <Skeleton width={40} height={40} radius={radii.full} />
            <Stack fill gap="sm">
              <Skeleton width={nameWidth} height={14} />
              <Skeleton width="65%" height={11} />
            </Stack>
          </Row>
          <Skeleton height={68} radius={radii.control} />
          <Skeleton width="80%" height={14} />
          <ButtonRow>
            <Skeleton height={sizes.control} radius={radii.control} />
            <Skeleton height={sizes.control} radius={radii.control} />
          </ButtonRow>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
