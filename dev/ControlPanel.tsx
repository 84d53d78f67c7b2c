import type { ReactNode } from "react";
import { browserSwitches } from "./browserSwitches";
import { DEMO_PROFILES } from "./demo/profiles";
import { SWITCH_LABELS, type SwitchName } from "./switches";

const PANEL_STYLE = {
  display: "grid",
  alignContent: "start",
  gap: 8,
  width: 280,
  padding: 24,
  font: "14px system-ui",
} as const;

export function ControlPanel(): ReactNode {
  return (
    <aside style={PANEL_STYLE}>
      <strong>Demo profile (replaces the preview’s data)</strong>
      {Object.entries(DEMO_PROFILES).map(([name, { label }]) => (
        <a key={name} href={`/?profile=${name}`}>
          {label}
        </a>
      ))}
      <strong>Switches</strong>
      {(Object.keys(SWITCH_LABELS) as SwitchName[]).map((name) => (
        <label key={name}>
          <input
            type="checkbox"
            defaultChecked={browserSwitches.isOn(name)}
            onChange={(event) => browserSwitches.set(name, event.target.checked)}
          />{" "}
          {SWITCH_LABELS[name]}
        </label>
      ))}
    </aside>
  );
}
