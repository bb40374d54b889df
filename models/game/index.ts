export * from "./fielded";
export * from "./game";
export * from "./quick";
