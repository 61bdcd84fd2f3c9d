export { TrainTogetherSummary } from './components/TrainTogetherSummary';
export { useSocialBadgeCount } from './hooks/useSocialBadgeCount';
export { SocialScreen } from './screens/SocialScreen';
