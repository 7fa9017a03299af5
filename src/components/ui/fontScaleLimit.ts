import { createContext } from "react";

import { MAXIMUM_FONT_SCALE } from "@/theme/tokens";

/** The largest font scale of the text below. Headers and footers lower it, as they don't scroll. */
export const FontScaleLimit = createContext(MAXIMUM_FONT_SCALE);
