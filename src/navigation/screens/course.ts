import { UnitScreen } from "@/components/unit/UnitScreen";
import { StorageScreen } from "@/components/storage/StorageScreen";

export const courseScreens = {
  Unit: UnitScreen,
  Storage: StorageScreen,
};
