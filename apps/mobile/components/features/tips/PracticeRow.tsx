import { type Article, findDesign, findTask } from "@halfmoon/content";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ListRow } from "@/components/ui/ListRow";
import { radius } from "@/theme/tokens";
import { DesignPicture } from "../designs/DesignPicture";
import { AREA_PRESENTATIONS } from "../task/areas";
import { TaskThumbnail } from "../train/TaskThumbnail";

type PracticeProps = Pick<Article, "practice">;

export function PracticeThumbnail({ practice: { type, id } }: PracticeProps): ReactNode {
  if (type === "task") {
    const typedTask = findTask(id);
    return typedTask && <TaskThumbnail typedTask={typedTask} />;
  }
  const design = findDesign(id);
  return design && <DesignPicture design={design} style={styles.designThumbnail} />;
}

function describePractice({
  type,
  id,
}: Article["practice"]): { title: string; subtitle: string } | undefined {
  if (type === "task") {
    const typedTask = findTask(id);
    return (
      typedTask && {
        title: typedTask.task.title,
        subtitle: AREA_PRESENTATIONS[typedTask.type].name,
      }
    );
  }
  const design = findDesign(id);
  return design && { title: design.name, subtitle: "Step-by-step design" };
}

/** Opens the task or design that practices an article. */
export function PracticeRow({ practice }: PracticeProps): ReactNode {
  const description = describePractice(practice);
  if (!description) return null;
  return (
    <ListRow
      {...description}
      leading={<PracticeThumbnail practice={practice} />}
      onPress={() => router.navigate(`/${practice.type}/${practice.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  designThumbnail: { width: 56, height: 56, borderRadius: radius.control },
});
