import { ListeningDrillsScreen } from "@/components/listening-drills/ListeningDrillsScreen";
import { KanaChartScreen } from "@/components/kana-chart/KanaChartScreen";

export const listeningScreens = {
  ListeningDrills: ListeningDrillsScreen,
  KanaChart: KanaChartScreen,
};
