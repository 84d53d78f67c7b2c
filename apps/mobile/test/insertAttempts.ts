/** Stores one attempt per element of `attempts`, in order. Omitted fields describe a color round. */
export function insertAttempts({ repository, createId }, attempts) {
  return repository.write(async (tables) => {
    for (const attempt of attempts) {
      await tables.attempts.insert({
        id: createId(),
        taskType: "color",
        taskId: "color-warm-color",
        score: 100,
        answer: { kind: "choice", optionId: "marigold" },
        createdAt: `${attempt.localDate}T12:00:00.000Z`,
        sessionId: null,
        ...attempt,
      });
    }
  });
}
