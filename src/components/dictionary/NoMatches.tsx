import { StatusMessage } from "@/components/ui/StatusMessage";

export const OFFLINE_MESSAGE =
  "The dictionary needs a connection. It’ll open as soon as you have one.";

type Props = { isImported: boolean; message: string };

export function NoMatches({ isImported, message }: Props) {
  if (isImported) return <StatusMessage icon="magnify" title="No match" message={message} />;
  return (
    <StatusMessage
      icon="timer-sand"
      title="The dictionary is getting ready"
      message="It isn’t loaded on the server yet. Your word will appear here as soon as it is."
    />
  );
}
