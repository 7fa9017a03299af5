import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { findOperation } from "@/data/operations/registry";
import { markAttemptRead } from "@/stores/attempts";
import type { OutboxItem } from "@/stores/outbox/items";
import { discardWrite, retryWrite } from "@/stores/outbox/outbox";
import { GAP } from "@/theme/tokens";
import { capitaliseText } from "@/utils/text";

type Props = { items: OutboxItem[]; onClose: () => void };

function discardItem({ id }: OutboxItem): void {
  markAttemptRead(id);
  void discardWrite(id);
}

export function RejectedWritesSheet({ items, onClose }: Props) {
  return (
    <Sheet title="Not saved yet" onClose={onClose}>
      {items.map((item) => (
        <View key={item.id} style={styles.item}>
          <AppText variant="heading">
            {capitaliseText(findOperation(item.kind)?.noun ?? "change")}
          </AppText>
          <AppText tone="secondary">{item.rejection}</AppText>
          <View style={styles.actions}>
            <Button
              label="Try again"
              variant="tonal"
              isCompact
              onPress={() => void retryWrite(item.id)}
            />
            <Button
              label="Discard"
              variant="text"
              tone="error"
              isCompact
              onPress={() => discardItem(item)}
            />
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: { gap: 4 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: GAP, paddingVertical: 4 },
});
