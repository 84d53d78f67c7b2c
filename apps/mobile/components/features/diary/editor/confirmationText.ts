export const CONFIRMATION_TEXT = {
  discardDraft: {
    title: "Discard this draft?",
    message: "Its photos and note will be deleted from Halfmoon.",
    confirmLabel: "Discard draft",
  },
  discardChanges: {
    title: "Discard your changes?",
    message: "The entry stays as you last saved it.",
    confirmLabel: "Discard changes",
  },
  deleteEntry: {
    title: "Delete this entry?",
    message: "Both photos and your note will be deleted from Halfmoon. This can’t be undone.",
    confirmLabel: "Delete",
  },
};
