export * from "./colorValue.ts";
export * from "./paintersWheel.ts";
export * from "./paintMixing.ts";
