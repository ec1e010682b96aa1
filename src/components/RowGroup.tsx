import {
  Children,
  createContext,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { View } from "react-native";

import { createStyles, radii, spacing } from "../theme";
import { Divider } from "./Card";

/** True inside a container that supplies the rows' background and horizontal padding. */
export const RowGroupContext = createContext(false);

/** Rows separated by dividers, without a card: for use in a `Card` or a `Sheet`. */
export function DividedRows({ children }: PropsWithChildren): ReactNode {
  return (
    <RowGroupContext value>
      <View>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </View>
    </RowGroupContext>
  );
}

/** Rows in one card, separated by dividers. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <RowGroupSegment isFirst isLast>
      <DividedRows>{children}</DividedRows>
    </RowGroupSegment>
  );
}

interface RowGroupSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a grouped card, for virtualized lists. */
export function RowGroupSegment({ isFirst, isLast, children }: RowGroupSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <RowGroupContext value>{children}</RowGroupContext>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  segment: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.control, borderTopRightRadius: radii.control },
  last: { borderBottomLeftRadius: radii.control, borderBottomRightRadius: radii.control },
}));
