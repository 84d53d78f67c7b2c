import type { SharedFile } from "./sharing";

const DIALOG_STYLE = `display: grid; gap: 8px; justify-items: center; width: 256px; margin-bottom: 16px;
  border: 0; border-radius: 20px; font: 16px system-ui`;
const CONTROL_STYLE = `all: unset; width: 100%; border-radius: 12px; background: #eee; color: #111;
  line-height: 44px; text-align: center; cursor: pointer`;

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
      ? Object.assign(new Image(160), { src: objectUrl, alt: "Shared image" })
      : fileName,
    Object.assign(document.createElement("a"), {
      href: objectUrl,
      download: fileName,
      textContent: "Save file",
      style: CONTROL_STYLE,
    }),
    Object.assign(document.createElement("button"), {
      textContent: "Close share sheet",
      style: CONTROL_STYLE,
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
