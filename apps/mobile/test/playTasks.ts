import { findTask } from "@halfmoon/content";
import { act, screen } from "expo-router/testing-library";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { calculateEditorLayout, getDragTravel } from "@/components/features/shape/editorLayout";
import { pressControl, reportLayout } from "./renderApp";
import { TEST_TODAY } from "./testServices";

const CANVAS_SIZE = { width: 358, height: 420 };

export async function openShapeEditor() {
  if (screen.queryByRole("button", { name: "Try it" })) await pressControl("Try it");
  await reportLayout("task-canvas", CANVAS_SIZE);
}

/** Drags each active handle of `task` from its start to its value in `values`. */
export async function dragHandles(task, values) {
  for (const parameter of task.params) {
    const { axis, distance } = getDragTravel(parameter, calculateEditorLayout(CANVAS_SIZE));
    const offset = (values[parameter] - task.start[parameter]) * distance;
    const start = { absoluteX: 0, absoluteY: 0 };
    const end = axis === "x" ? { ...start, absoluteX: offset } : { ...start, absoluteY: offset };
    await act(() =>
      fireGestureHandler(getByGestureTestId(`handle-${parameter}`), [
        { state: State.BEGAN, ...start },
        { state: State.ACTIVE, ...start },
        { state: State.ACTIVE, ...end },
        { state: State.END, ...end },
      ]),
    );
  }
}

/** Answers the shape, color or prep task on screen correctly. */
export async function answerCorrectly(taskId) {
  const { type, task } = findTask(taskId);
  if (type === "shape") {
    await openShapeEditor();
    await dragHandles(task, task.target);
    await pressControl("Check");
  } else {
    const { label } = task.options.find(({ id }) => id === task.correctId);
    await pressControl(new RegExp(`^${label}`));
  }
}

export async function readPlannedTaskIds(services, date = TEST_TODAY) {
  const session = await services.repository.read((tables) => tables.sessions.findByDate(date));
  return session.taskRefs.map(({ id }) => id);
}

/** Answers `taskIds` correctly in turn, moving on after each. */
export async function playTasks(taskIds) {
  for (const taskId of taskIds) {
    await answerCorrectly(taskId);
    await pressControl(/^(Next|Finish)$/);
  }
}
