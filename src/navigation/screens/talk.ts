import { ConversationScreen } from "@/components/conversation/ConversationScreen";
import { HistoryScreen } from "@/components/talk/HistoryScreen";

export const talkScreens = {
  Conversation: ConversationScreen,
  ConversationHistory: HistoryScreen,
};
