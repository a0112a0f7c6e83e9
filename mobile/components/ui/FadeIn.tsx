import { MotiView } from "moti";
import type { ReactNode } from "react";

const STAGGERED_ITEMS = 8;

export function FadeIn({ order = 0, children }: { order?: number; children: ReactNode }): ReactNode {
  const delay = order < STAGGERED_ITEMS ? order * 45 : 0;
  return (
    <MotiView
      from={{ opacity: 0, translateY: 10 }}
      animate={{ opacity: 1, translateY: 0 }}
      transition={{ type: "timing", duration: 220, delay }}
    >
      {children}
    </MotiView>
  );
}
