import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export interface Size {
  width: number;
  height: number;
}

/** Measures the view that receives `onLayout`. `size` is `undefined` until it has an area. */
export function useLayoutSize(): {
  size: Size | undefined;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const [size, setSize] = useState<Size>();

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return { size, onLayout };
}
