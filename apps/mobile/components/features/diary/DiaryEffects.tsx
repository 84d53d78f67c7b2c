export function DiaryEffects(): null {
  return null;
}
