declare module "react-dom" {
  export function flushSync(update: () => void): void;
}

declare module "react-dom/client" {
  import type { ReactNode } from "react";

  export function createRoot(container: Element): {
    render(node: ReactNode): void;
    unmount(): void;
  };
}
