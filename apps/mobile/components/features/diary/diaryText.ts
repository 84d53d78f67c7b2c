import { type DiaryEntry, formatInstant, type PhotoSlot } from "@halfmoon/engine";
import type { DiaryFailure } from "@/state/diary/failures";
import { findLinkedDesign } from "./linkedDesign";

export const SLOT_LABELS: Record<PhotoSlot, string> = { before: "Before", after: "After" };

export const FAILURE_MESSAGES: Record<DiaryFailure, string> = {
  diskFull: "Your phone is out of space. Free some up, then try again. Your draft is still here.",
  unreadableImage: "We couldn’t read that photo. Try a different one. Your draft is still here.",
  pickerFailed: "We couldn’t get a photo that way. Try again, or use the other source.",
  writeFailed: "We couldn’t save that. Your draft is still here.",
};

export function formatEntryDate({ createdAt }: DiaryEntry, template = "MMM D, YYYY"): string {
  return formatInstant(createdAt, template);
}

export function getEntryTitle(entry: DiaryEntry): string {
  return findLinkedDesign(entry)?.name ?? "Nail practice";
}
