import { IconBadge } from "@/components/ui/IconBadge";
import { ListRow } from "@/components/ui/ListRow";
import { getServices } from "@/services/services";

type Props = { time: string; onChange: (time: string) => void };

export function ReminderTimeRow(props: Props) {
  const { TimePicker } = getServices();
  return (
    <ListRow
      title="Daily at"
      leading={<IconBadge name="bell-outline" />}
      trailing={<TimePicker label="Reminder time" {...props} />}
    />
  );
}
