import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";
import { Button } from "react-native-paper";

import { convertTimeToDate, formatTime } from "@/utils/time";

/** `time` is local, as "HH:mm". */
export type TimePickerProps = { label: string; time: string; onChange: (time: string) => void };

export function TimePicker({ label, time, onChange }: TimePickerProps) {
  const pickerProps = {
    mode: "time",
    value: convertTimeToDate(time),
    onValueChange: (_event: unknown, date: Date) => onChange(formatTime(date)),
  } as const;
  if (Platform.OS === "ios") {
    return <DateTimePicker accessibilityLabel={label} display="compact" {...pickerProps} />;
  }
  return (
    <Button
      mode="contained-tonal"
      accessibilityLabel={`${label}, ${time}`}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    >
      {time}
    </Button>
  );
}
