import { KanaChartScreen } from "@/components/kana-chart/KanaChartScreen";
import { ListeningDrillsScreen } from "@/components/listening-drills/ListeningDrillsScreen";
import { ListeningRoundScreen } from "@/components/listening-drills/ListeningRoundScreen";

export const listeningScreens = {
  ListeningDrills: ListeningDrillsScreen,
  ListeningRound: ListeningRoundScreen,
  KanaChart: KanaChartScreen,
};
