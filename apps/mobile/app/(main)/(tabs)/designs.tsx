export { DesignsScreen as default } from "@/components/features/designs/DesignsScreen";
