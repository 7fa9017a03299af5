import prettyBytes from "pretty-bytes";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListGroup } from "@/components/ui/ListGroup";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { isDownloaded, updateDownloads, useDownloadsStore } from "@/stores/downloads/records";
import { formatCount } from "@/utils/text";

export function StorageSummary() {
  const { records, isAutomaticEnabled } = useDownloadsStore();
  const completeRecords = Object.values(records).filter(isDownloaded);
  const byteCount = completeRecords.reduce((total, record) => total + record.byteCount, 0);
  return (
    <>
      {completeRecords.length > 0 && (
        <Card style={styles.total}>
          <IconBadge name="cellphone-arrow-down" size={52} />
          <View style={styles.text}>
            <AppText variant="title">{prettyBytes(byteCount)}</AppText>
            <AppText variant="caption" tone="secondary">
              {`${formatCount(completeRecords.length, "lesson")} on this phone`}
            </AppText>
          </View>
        </Card>
      )}
      <ListGroup>
        <SwitchRow
          title="Download my next lesson"
          description="By itself, and only on Wi-Fi"
          value={isAutomaticEnabled}
          onChange={(value) => void updateDownloads({ isAutomaticEnabled: value })}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
});
