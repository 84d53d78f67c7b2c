import { countDaysBetween, type DateKey, formatDateKey, type PlanReason } from "@halfmoon/engine";

function describePastDate(date: DateKey, today: DateKey): string {
  const elapsedDays = countDaysBetween(date, today);
  if (elapsedDays <= 0) return "today";
  if (elapsedDays === 1) return "yesterday";
  return `on ${formatDateKey(date, elapsedDays < 7 ? "dddd" : "MMM D")}`;
}

export function describePlanReason(reason: PlanReason, today: DateKey): string {
  switch (reason.kind) {
    case "unseen":
      return "New for you";
    case "lowestArea":
      return `Your lowest area: ${reason.score}%`;
    case "missed":
      return `Missed ${describePastDate(reason.date, today)}`;
    case "review":
      return `Last practiced ${describePastDate(reason.date, today)}`;
  }
}
