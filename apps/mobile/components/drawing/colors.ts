export const WHITE = "#ffffff";
