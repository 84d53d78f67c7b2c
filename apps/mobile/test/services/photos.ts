import { createElement, useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { useServices } from "@/services/services";
import { createFileSystemStandIn } from "../../../../dev/standIns/photos/fileSystem";
import { createPickerStandIn } from "../../../../dev/standIns/photos/picker";
import { createSharingStandIn } from "../../../../dev/standIns/photos/sharing";

/** In tests, an image file holds its description as JSON. */
export function encodeTestImage(description) {
  return new TextEncoder().encode(JSON.stringify(description));
}

export function decodeTestImage(bytes) {
  return JSON.parse(new TextDecoder().decode(bytes));
}

function createImageEncoder(files) {
  let fileCount = 0;
  async function saveImage(description) {
    const uri = files.getUri("cache", "ImageEncoder", `${++fileCount}.jpg`);
    await files.write(uri, encodeTestImage({ ...description, format: "jpeg" }));
    return uri;
  }
  return {
    async encodeFile(sourceUri, maximumEdge) {
      const { longEdge } = decodeTestImage(await files.read(sourceUri));
      return saveImage({ longEdge: Math.min(longEdge, maximumEdge) });
    },
    captureView: (_view, size) => saveImage(size),
  };
}

/** Renders a view with the test id `loaded-image` once the file has been read. */
function FileImage({ uri, onLoad, onError }) {
  const { files } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  const reportLoad = useEffectEvent(() => {
    setIsLoaded(true);
    onLoad?.();
  });
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    files.read(uri).then(
      () => reportLoad(),
      () => reportError(),
    );
  }, [files, uri]);
  return isLoaded ? createElement(View, { testID: "loaded-image", uri }) : null;
}

/** `sharedFiles` records each share sheet, and `moveFileRoots` acts like an iOS app update. */
export function createPhotoTestServices(switches) {
  let containerVersion = 1;
  const sharedFiles = [];
  const files = createFileSystemStandIn({
    store: new Map(),
    switches,
    getContainerName: () => `container-${containerVersion}`,
  });
  return {
    files,
    sharing: createSharingStandIn({
      files,
      switches,
      openSheet: async (file) => void sharedFiles.push(file),
    }),
    photoPicker: createPickerStandIn({
      files,
      switches,
      createPhoto: async () =>
        encodeTestImage({ format: "heic", longEdge: 4032, hasLocation: true }),
    }),
    imageEncoder: createImageEncoder(files),
    FileImage,
    sharedFiles,
    moveFileRoots: () => void containerVersion++,
  };
}
