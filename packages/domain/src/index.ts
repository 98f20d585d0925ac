// What the app's first screen may load. Heavier rules, such as `scheduling/`, are imported by path.
export * from './booking';
export * from './credentials';
export * from './fields';
export * from './hours';
export * from './message';
export * from './mileage';
export * from './money';
export * from './motorcycle';
export * from './person';
export * from './rating';
export * from './time';
