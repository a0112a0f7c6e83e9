import regular from "@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf";
import italic from "@expo-google-fonts/noto-sans/400Regular_Italic/NotoSans_400Regular_Italic.ttf";
import bold from "@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf";
import type { Font } from "@twotrack/core/cartography/canvas";

export const MAP_FONT_ASSETS: Record<Font["face"], number> = { regular, bold, italic };
