export { FeedList } from './components/FeedList';
export { HeartButton } from './components/HeartButton';
export { ReceivedHearts } from './components/ReceivedHearts';
export { useLifterName } from './hooks/useLifterName';
