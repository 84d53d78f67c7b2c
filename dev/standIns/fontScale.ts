import { Dimensions } from "react-native";

/**
 * A browser always reports a `fontScale` of 1. A `fontscalechange` event replaces it with the
 * event's `detail`, which components read at the next window resize.
 */
export function listenForFontScaleChanges(): void {
  const getDimensions = Dimensions.get;
  window.addEventListener("fontscalechange", (event) => {
    const fontScale = (event as CustomEvent<number>).detail;
    // `useWindowDimensions` needs the same object from each call, so this does not copy it.
    Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  });
}
