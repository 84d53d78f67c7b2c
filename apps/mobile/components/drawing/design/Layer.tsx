import type { ReactNode } from "react";
import { NailFill } from "../Nail";
import { ArtworkLayer } from "./ArtworkLayer";
import { FadeLayer, JellyLayer, SpotsLayer } from "./colorLayers";
import { ChromeLayer, GlitterLayer, MagnetLayer } from "./effectLayers";
import type { LayerProps } from "./layerProps";
import { getItemColor } from "./pigments";
import { GemsLayer, ReliefLayer } from "./reliefLayers";

export function Layer({ layer, ...props }: LayerProps): ReactNode {
  switch (layer.type) {
    case "coat":
      return <NailFill fill={getItemColor(props.item)} opacity={layer.opacity} />;
    case "jelly":
      return <JellyLayer layer={layer} {...props} />;
    case "fade":
      return <FadeLayer layer={layer} {...props} />;
    case "spots":
      return <SpotsLayer layer={layer} {...props} />;
    case "glitter":
      return <GlitterLayer layer={layer} {...props} />;
    case "magnet":
      return <MagnetLayer layer={layer} {...props} />;
    case "chrome":
      return <ChromeLayer layer={layer} {...props} />;
    case "path":
    case "motif":
    case "pattern":
      return <ArtworkLayer layer={layer} {...props} />;
    case "relief":
      return <ReliefLayer layer={layer} {...props} />;
    case "gems":
      return <GemsLayer layer={layer} {...props} />;
    case "topCoat":
      // A top coat has no pigment. `DesignNail` draws the finish of the last one.
      return null;
  }
}
