import type { SharedFile } from "./sharing";

const DIALOG_STYLE =
  "display: grid; gap: 16px; width: 280px; border: 0; border-radius: 16px; font: 16px system-ui";

/** Shows `file` in a dialog named "Share sheet", with a "Save file" link that downloads it. */
export function openShareDialog({ uri, mimeType, bytes }: SharedFile): Promise<void> {
  const objectUrl = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  const fileName = uri.slice(uri.lastIndexOf("/") + 1);
  const dialog = Object.assign(document.createElement("dialog"), {
    ariaLabel: "Share sheet",
    style: DIALOG_STYLE,
  });
  dialog.append(
    mimeType.startsWith("image/")
      ? Object.assign(new Image(280), { src: objectUrl, alt: "Shared image" })
      : fileName,
    Object.assign(document.createElement("a"), {
      href: objectUrl,
      download: fileName,
      textContent: "Save file",
    }),
    Object.assign(document.createElement("button"), {
      textContent: "Close share sheet",
      onclick: () => dialog.close(),
    }),
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      URL.revokeObjectURL(objectUrl);
      resolve();
    };
  });
}
