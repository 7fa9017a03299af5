import { useMutation } from "@tanstack/react-query";
import { ActivityIndicator } from "react-native";

import { IconBadge } from "@/components/ui/IconBadge";
import { ListRow } from "@/components/ui/ListRow";
import { describeError } from "@/data/errors";
import { shareExport } from "@/stores/account";
import { showToast } from "@/stores/toast";
import { useAppTheme } from "@/theme/theme";

export function ExportRow() {
  const { colors } = useAppTheme();
  const { mutate, isPending } = useMutation({
    mutationFn: shareExport,
    onError: (error) => showToast(describeError(error)),
  });
  return (
    <ListRow
      leading={<IconBadge name="export-variant" />}
      title="Export my data"
      description={isPending ? "Gathering your records…" : "All your records, as a JSON file"}
      trailing={isPending && <ActivityIndicator color={colors.primary} aria-label="Exporting" />}
      onPress={isPending ? undefined : () => mutate()}
    />
  );
}
