export { allowConsoleError } from './consoleErrors';
export * from './factories';
export * from './fakes/fakeRepository';
export * from './fakes/fakeServices';
export * from './renderApp';
export * from './userActions';
