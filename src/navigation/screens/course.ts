import { HandsFreeScreen } from "@/components/hands-free/HandsFreeScreen";
import { StorageScreen } from "@/components/storage/StorageScreen";
import { UnitScreen } from "@/components/unit/UnitScreen";

export const courseScreens = {
  Unit: UnitScreen,
  HandsFree: HandsFreeScreen,
  Storage: StorageScreen,
};
