export { DrillListScreen as default } from "@/components/features/brush/DrillListScreen";
