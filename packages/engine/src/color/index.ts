export * from "./colorValue.ts";
export * from "./mixColors.ts";
export * from "./paintersWheel.ts";
export * from "./paintMixing.ts";
