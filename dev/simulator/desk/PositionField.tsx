export const PositionField = (_: object) => null;
