import { HandsFreeScreen } from "@/components/hands-free/HandsFreeScreen";
import { ListeningDrillsScreen } from "@/components/listening-drills/ListeningDrillsScreen";
import { KanaChartScreen } from "@/components/kana-chart/KanaChartScreen";

export const listeningScreens = {
  HandsFree: HandsFreeScreen,
  ListeningDrills: ListeningDrillsScreen,
  KanaChart: KanaChartScreen,
};
