export { PagedList } from './components/PagedList';
export { QueryContent } from './components/QueryContent';
export { TextRequestSheet } from './components/TextRequestSheet';
export { useRequestErrorText, useRequestFeedback } from './hooks/useRequestFeedback';
export { useSocialRefreshControl } from './hooks/useSocialRefreshControl';
