export { FeedList } from './components/FeedList';
export { HeartButton } from './components/HeartButton';
export { useLifterName } from './hooks/useLifterName';
