export { KitScreen as default } from "@/components/features/kit/KitScreen";
