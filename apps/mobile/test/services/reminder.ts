export function createReminderTestServices(_switches) {
  return {};
}
