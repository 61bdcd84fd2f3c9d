export { BlockedLifters } from './components/BlockedLifters';
export { LifterMenu } from './components/LifterMenu';
