import { Children, Fragment, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import { Card } from "./Card";

type Props = { children: ReactNode };

/** A card of rows with dividers, for short lists. Long lists use FlatList. */
export function ListGroup({ children }: Props) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0 },
});
