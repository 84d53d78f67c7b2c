import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import type { FileImageProps } from "@/services/photos";
import { useServices } from "@/services/services";

const IMAGE_STYLE = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  objectFit: "cover",
  pointerEvents: "none",
} as const;

/** A browser cannot load the stand-in's `file://` URIs, so this reads them into an object URL. */
export function BrowserFileImage({ uri, onLoad, onError }: FileImageProps): ReactNode {
  const { files } = useServices();
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const loading = files
      .read(uri)
      .then((bytes) => URL.createObjectURL(new Blob([new Uint8Array(bytes)])));
    loading.then(setObjectUrl, () => reportError());
    return () => void Promise.allSettled([loading.then(URL.revokeObjectURL)]);
  }, [files, uri]);

  if (!objectUrl) return null;
  return <img alt="" src={objectUrl} onLoad={onLoad} onError={onError} style={IMAGE_STYLE} />;
}
