export { DiaryScreen as default } from "@/components/features/diary/DiaryScreen";
