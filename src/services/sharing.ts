import { shareAsync } from "expo-sharing";

export type Sharing = { shareJsonFile(uri: string): Promise<void> };

export const sharing: Sharing = {
  shareJsonFile: (uri) => shareAsync(uri, { mimeType: "application/json", UTI: "public.json" }),
};
