import { trackProgress } from "./progress";

test("reports the fraction and lets a timer run once 50 ms have passed", async () => {
  const nowSpy = jest.spyOn(performance, "now").mockReturnValue(0);
  const events = [];
  const advanceProgress = trackProgress(10, {
    signal: new AbortController().signal,
    onProgress: (fraction) => events.push(fraction),
  });
  setTimeout(() => events.push("timer"));
  await advanceProgress(2);
  nowSpy.mockReturnValue(50);
  await advanceProgress(3);
  nowSpy.mockRestore();
  expect(events).toEqual([0, 0.5, "timer"]);
});
