export { TrainScreen as default } from "@/components/features/train/TrainScreen";
