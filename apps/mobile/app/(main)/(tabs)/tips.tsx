export { TipsScreen as default } from "@/components/features/tips/TipsScreen";
