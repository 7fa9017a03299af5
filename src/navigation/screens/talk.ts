import { ConversationScreen } from "@/components/conversation/ConversationScreen";
import { HistoryScreen } from "@/components/talk/HistoryScreen";

export const talkScreens = {
  // A thumb that drifts on the record button would otherwise swipe back on iOS 26.
  Conversation: { screen: ConversationScreen, options: { gestureEnabled: false } },
  ConversationHistory: HistoryScreen,
};
