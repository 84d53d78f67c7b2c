import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DeviceTimePicker } from "./DeviceTimePicker";

jest.mock("@expo/ui/community/datetime-picker", () => ({ DateTimePicker: "DateTimePicker" }));

afterEach(() => jest.restoreAllMocks());

async function renderPicker(platform) {
  jest.replaceProperty(Platform, "OS", platform);
  const onChange = jest.fn();
  await render(<DeviceTimePicker initialTime={{ hour: 19, minute: 0 }} onChange={onChange} />);
  return onChange;
}

/** Like the SwiftUI picker, this reports nothing when the selection equals the `value` prop. */
async function selectHour(hour) {
  const { value } = screen.root.props;
  if (value.getHours() === hour) return;
  const date = new Date(value);
  date.setHours(hour);
  await fireEvent(screen.root, "valueChange", {}, date);
}

test("reports a return to the initial time on iOS", async () => {
  const onChange = await renderPicker("ios");
  await selectHour(20);
  await selectHour(19);
  expect(onChange).toHaveBeenLastCalledWith({ hour: 19, minute: 0 });
});

test("keeps the value prop constant on Android, where a change resets the dial", async () => {
  await renderPicker("android");
  await selectHour(20);
  expect(screen.root.props.value.getHours()).toBe(19);
});
